import * as v from 'valibot';
import { humidityWarning, USUAL_HUMIDITY } from '../../domain/humidity/range';
import { blankIsRefused, typedPercent } from '../../domain/input/typed';
import { humidityPercent } from '../../domain/records/limits';
import type { Remark } from './FieldFrame';

export const USUAL_RANGE = `The usual range is ${USUAL_HUMIDITY.low} to ${USUAL_HUMIDITY.high}`;

/** The warning for a humidity as it is typed. A single digit is most likely half of a value. */
export function humidityRemark(typed: string): Remark | undefined {
  const { success, output } = v.safeParse(
    v.pipe(typedPercent, blankIsRefused, humidityPercent),
    typed,
  );
  const warning = success && !/^[1-9]$/.test(typed) && humidityWarning(output);
  return warning ? { text: `${output}% is ${warning}. ${USUAL_RANGE}`, ink: 'warning' } : undefined;
}
