import { changedFields } from '../../collections';

/** Whether a form has moved from any of the `unchanged` values. */
export function differs<Input extends object>(input: Input, unchanged: Partial<Input>): boolean {
  return Object.keys(changedFields(input, unchanged)).length > 0;
}
