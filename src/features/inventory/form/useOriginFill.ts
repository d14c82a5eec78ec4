import { useEffect, useState } from 'react';
import { oncePer } from '../../../shared/collections';
import type { ItemInput } from '../../../shared/domain/items/itemForm';
import type { Item } from '../../../shared/domain/records/records';
import type { Form } from '../../../shared/ui/form/useCheckedForm';
import { FILLED_FIELDS, knownOrigin, type FilledField, type KnownOrigin } from './knownOrigin';
import { knownValues } from './suggestions';

const brandsOf = oncePer((items: readonly Item[]) => knownValues(items, 'brand'));

/**
 * Fills an empty factory and country as the brand and line are typed, and answers with what it has
 * filled. It takes a value back when they no longer match, unless the collector has edited it.
 */
export function useOriginFill(form: Form<ItemInput>, earlier: readonly Item[]): KnownOrigin {
  const [shown, setShown] = useState<KnownOrigin>({});
  const { subscribe, setValue } = form;

  useEffect(() => {
    let filled: KnownOrigin = {};
    function note(field: FilledField, fill: KnownOrigin[FilledField]): void {
      filled = { ...filled, [field]: fill };
      setShown(filled);
    }

    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const known =
          (name === 'brand' || name === 'line') &&
          knownOrigin(brandsOf(earlier), values.brand, values.line);
        for (const field of FILLED_FIELDS) {
          if (filled[field] && filled[field].value !== values[field]) note(field, undefined);
          const free = filled[field] || values[field].trim() === '';
          if (known && free && known[field]?.value !== filled[field]?.value) {
            note(field, known[field]);
            setValue(field, known[field]?.value ?? '');
          }
        }
      },
    });
  }, [subscribe, setValue, earlier]);

  return shown;
}
