import { useEffect, useState } from 'react';
import { keysOf } from '../../../shared/collections';
import { ORIGIN_FIELDS, type ItemInput } from '../../../shared/domain/records/drafts';
import type { Form } from '../../../shared/ui/form/useCheckedForm';
import type { KnownOrigin } from './knownOrigin';
import type { OriginSupply } from './originSupply';

/** Keeps the form's factory and country in step with `supply`, and answers with what it supplied. */
export function useSuppliedOrigin(form: Form<ItemInput>, supply: OriginSupply): KnownOrigin {
  const { subscribe, getValues, setValue } = form;
  const [supplied, setSupplied] = useState(() => supply.supplied(getValues()));

  useEffect(() => {
    // Setting a value calls back in here, and that change is not the collector's.
    let setting = false;
    return subscribe({
      name: ['brand', 'line', ...ORIGIN_FIELDS],
      formState: { values: true },
      callback() {
        if (setting) return;
        setting = true;
        const toSet = supply.follow(getValues());
        for (const field of keysOf(toSet)) setValue(field, toSet[field] ?? '');
        setting = false;
        const now = supply.supplied(getValues());
        setSupplied(was => (JSON.stringify(was) === JSON.stringify(now) ? was : now));
      },
    });
  }, [subscribe, getValues, setValue, supply]);

  return supplied;
}
