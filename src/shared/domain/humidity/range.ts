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
