import * as v from 'valibot';
import { itemForm, itemInput } from '../../../../src/shared/domain/input/itemForm';
import { tastingForm, tastingInput } from '../../../../src/shared/domain/input/tastingForm';

const TODAY = '2026-03-10';

/** What a form would save, or else the first error of each field, which is the one it shows. */
export function submit(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input);
  const errors = {};
  for (const { path, message } of issues ?? []) errors[path[0].key] ??= message;
  return { saved: success ? output : undefined, errors };
}

export function submitItem(typed, today = TODAY, before = undefined) {
  const shown = itemInput(before ?? { name: 'Reserva 52' });
  return submit(itemForm(today, before), { ...shown, ...typed });
}

export function submitTasting(typed, today = TODAY, before = undefined) {
  const shown = tastingInput(before ?? { tastedOn: today });
  const result = submit(tastingForm(today, before), { ...shown, ...typed });
  delete result.saved?.name;
  return result;
}
