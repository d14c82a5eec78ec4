import { memo, useState, type ReactElement } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import type { ItemInput } from '../../../shared/domain/items/itemForm';
import type { Item } from '../../../shared/domain/records/records';
import { FormRow } from '../../../shared/ui/form/FormScroll';
import { FormSection } from '../../../shared/ui/form/FormSection';
import { TextField } from '../../../shared/ui/form/TextField';
import type { Form } from '../../../shared/ui/form/useCheckedForm';
import { PurchaseDateField } from './PurchaseDateField';
import { SuggestionChips } from './SuggestionChips';
import { SUGGESTED_FIELDS } from './suggestions';
import { useOriginFill } from './useOriginFill';

// Autocorrect would rewrite Spanish names.
const NAME: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };
const WHOLE: TextInputProps = { inputMode: 'numeric', selectTextOnFocus: true };

/** In the order in which Next visits them. */
const FIELDS = {
  name: { label: 'Name', keyboard: NAME },
  brand: { label: 'Brand', keyboard: NAME },
  line: { label: 'Line', keyboard: NAME },
  factory: { label: 'Factory', keyboard: NAME },
  country: { label: 'Country', keyboard: NAME },
  productionYear: { label: 'Production year', keyboard: WHOLE },
  wrapper: { label: 'Wrapper', keyboard: NAME },
  binder: { label: 'Binder', keyboard: NAME },
  quantity: { label: 'Quantity', keyboard: WHOLE },
  humidityPct: { label: 'Humidity %', keyboard: { ...WHOLE, inputMode: 'decimal' } },
} satisfies Record<string, { label: string; keyboard: TextInputProps }>;

type Name = keyof typeof FIELDS;
const ORDER = Object.keys(FIELDS) as Name[];

interface Props {
  form: Form<ItemInput>;
  /** The items to learn from. */
  earlier: readonly Item[];
  /** The field in which typing starts. */
  first?: Name;
  hasReadings: boolean;
}

export const TypedFields = memo(({ form, earlier, first, hasReadings }: Props): ReactElement => {
  // Not cleared on blur: the suggestions would vanish under the finger that is choosing one.
  const [active, setActive] = useState<Name>();
  const { factory, country } = useOriginFill(form, earlier);
  const hints: Partial<Record<Name, string | false>> = {
    factory: factory && `Filled in from ${factory.from}`,
    country: country && `Filled in from ${country.from}`,
    humidityPct: hasReadings && 'Left blank, the readings stay',
  };

  function moveOn(from: Name): void {
    const next = ORDER.at(ORDER.indexOf(from) + 1);
    if (next) form.setFocus(next);
    else Keyboard.dismiss();
  }

  function field(name: Name): ReactElement {
    const text = hints[name];
    return (
      <TextField
        key={name}
        {...FIELDS[name].keyboard}
        control={form.control}
        name={name}
        label={FIELDS[name].label}
        hint={text ? () => ({ text }) : undefined}
        autoFocus={name === first}
        enterKeyHint={name === ORDER.at(-1) ? 'done' : 'next'}
        submitBehavior="submit"
        onFocus={() => setActive(name)}
        onSubmitEditing={() => moveOn(name)}
      />
    );
  }

  function row(...names: Name[]): ReactElement {
    const suggested = SUGGESTED_FIELDS.find(name => name === active && names.includes(name));
    const suggestions = suggested && (
      <SuggestionChips
        key={suggested}
        control={form.control}
        field={suggested}
        earlier={earlier}
        onChoose={value => {
          form.setValue(suggested, value, { shouldValidate: true });
          moveOn(suggested);
        }}
      />
    );
    return <FormRow below={suggestions}>{names.map(field)}</FormRow>;
  }

  return (
    <>
      {row('name')}
      {row('brand', 'line')}
      <FormSection title="Origin">
        {row('factory')}
        {row('country', 'productionYear')}
      </FormSection>
      <FormSection title="Composition">{row('wrapper', 'binder')}</FormSection>
      <FormSection title="Storage">
        {row('quantity', 'humidityPct')}
        <FormRow>
          <PurchaseDateField control={form.control} />
        </FormRow>
      </FormSection>
    </>
  );
});
