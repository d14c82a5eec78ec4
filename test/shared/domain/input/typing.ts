import {
  itemForm,
  itemInput,
  tastingForm,
  tastingInput,
} from '../../../../src/shared/domain/items/itemForm';

const TODAY = '2026-03-10';

/** What a form would save, or else the first error of each field, which is the one it shows. */
export function submit(schema, input) {
  const { data, error } = schema.safeParse(input);
  const errors = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0]] ??= message;
  return { saved: data, errors };
}

export function submitItem(typed, today = TODAY, before = undefined) {
  const shown = itemInput(before ?? { name: 'Reserva 52' });
  return submit(itemForm(today, before), { ...shown, ...typed });
}

export function submitTasting(typed, today = TODAY, before = undefined) {
  const shown = tastingInput(before ?? { tastedOn: today });
  return submit(tastingForm(today, before), { ...shown, ...typed });
}
