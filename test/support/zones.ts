import { setTimeZone } from '../setup/timeZone';

/** Both ends of the date line, and a zone whose clocks change at midnight. */
const ZONES = ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'];

export function inEachZone(tests: () => void) {
  describe.each(ZONES)('in %s', zone => {
    beforeEach(() => setTimeZone(zone));
    tests();
  });
}

/** The instant at which the wall clock reads "2025-12-31 23:59". */
export function local(time: string) {
  const [year, month, ...rest] = time.split(/\D/).map(Number);
  return new Date(year, month - 1, ...rest).getTime();
}
