const WINTER_AND_SUMMER = [Date.UTC(2025, 0, 15, 12), Date.UTC(2025, 6, 15, 12)];

/** Holds until the next call or the end of the file, which must run in zoneEnvironment.js. */
export function setTimeZone(timeZone: string) {
  if (!global.setProcessTimeZone) {
    throw new Error('Start this file with a docblock that names ./test/setup/zoneEnvironment.js');
  }
  global.setProcessTimeZone(timeZone);
  for (const instant of WINTER_AND_SUMMER) {
    const date = new Date(instant);
    if (date.toTimeString().slice(0, 8) !== date.toLocaleTimeString('en-GB', { timeZone })) {
      throw new Error(`The time zone ${timeZone} did not take effect`);
    }
  }
}
