/** More than the 32 spans of time whose offsets Hermes remembers. */
const YEARS_TO_READ = 40;

/**
 * Makes dates follow a change of the phone's time zone. Hermes notices one only when it is asked
 * about a time that it does not remember.
 */
export function refreshTimeZone(): void {
  for (let year = 0; year < YEARS_TO_READ; year += 1) {
    new Date(Date.UTC(1990 + year, 0, 15)).getTimezoneOffset();
  }
}
