import { dayOf, daysBetween, type Day, type Instant } from '../days';
import { countOf } from '../text/format';

export const USUAL_HUMIDITY = { low: 60, high: 75 };

export function humidityWarning(pct: number): 'low' | 'high' | null {
  if (pct < USUAL_HUMIDITY.low) return 'low';
  return pct > USUAL_HUMIDITY.high ? 'high' : null;
}

/** "69%", "69.5%", "77% high". */
export function formatHumidity(pct: number): string {
  const warning = humidityWarning(pct);
  return warning ? `${pct}% ${warning}` : `${pct}%`;
}

const FRESH_FOR_DAYS = 90;
const DAYS_A_MONTH = 365.25 / 12;

/** "18 months ago", or null for a reading that is recent enough to pass as current. */
export function ageIfOld(reading: { recordedAt: Instant } | undefined, today: Day): string | null {
  const days = reading ? daysBetween(dayOf(reading.recordedAt), today) : 0;
  if (days <= FRESH_FOR_DAYS) return null;
  const months = Math.round(days / DAYS_A_MONTH);
  return `${months < 24 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year')} ago`;
}
