import { memo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ITEM_FIELDS } from '../../../shared/domain/items/itemFields';
import {
  TYPED_FIELDS,
  type ItemInput,
  type TypedField,
} from '../../../shared/domain/records/drafts';
import type { Item } from '../../../shared/domain/records/item';
import { useTheme } from '../../../shared/theme/theme';
import { AfterFirstDraw } from '../../../shared/ui/AfterFirstDraw';
import { RemarkLine, type Remark } from '../../../shared/ui/form/FieldFrame';
import { FormRow } from '../../../shared/ui/form/FormScroll';
import { FormSection } from '../../../shared/ui/form/FormSection';
import { humidityRemark } from '../../../shared/ui/form/humidityRemark';
import { NAME_KEYBOARD, TextField, type Focusable } from '../../../shared/ui/form/TextField';
import type { Form } from '../../../shared/ui/form/useCheckedForm';
import type { OriginSupply } from './originSupply';
import { PurchaseDateField } from './PurchaseDateField';
import { SuggestionChips } from './SuggestionChips';
import { useSuppliedOrigin } from './useSuppliedOrigin';

type LineField = Exclude<TypedField, 'purchaseDate' | 'notes'>;

/** In the order in which Next visits them. */
const ORDER = TYPED_FIELDS.filter(name => name !== 'purchaseDate' && name !== 'notes');

/** The fields that take figures. Any other takes a name, and all but the item's own get suggestions. */
const KEYPADS: Partial<
  Record<LineField, Pick<TextInputProps, 'inputMode' | 'keyboardType' | 'autoCorrect'>>
> = {
  productionYear: { inputMode: 'numeric' },
  quantity: { inputMode: 'numeric' },
  humidityPct: { inputMode: 'decimal' },
  // A number pad has no currency signs.
  priceEach: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
};

const READINGS_STAY = { text: 'A new value adds a reading. Left blank, the readings stay' };

interface FocusProps {
  name: LineField;
  lastFocused: StoreApi<LineField | null>;
  children: ReactElement;
}

function WhenFocused({ name, lastFocused, children }: FocusProps): ReactElement | null {
  return useStore(lastFocused, last => last === name) ? children : null;
}

interface Props {
  form: Form<ItemInput>;
  /** The stored items, from which suggestions and a known origin come. */
  earlier: readonly Item[];
  supply: OriginSupply;
  /** What the app put in a new item's fields. */
  prefilled?: ItemInput;
  /** The field in which typing starts. */
  first?: LineField;
  hasReadings: boolean;
}

export const TypedFields = memo(
  ({ form, earlier, supply, prefilled, first, hasReadings }: Props): ReactElement => {
    const { narrow } = useTheme();
    // A store, so that Next does not redraw every field. It is not cleared on blur: the suggestions
    // would vanish under the finger that is choosing one.
    const [lastFocused] = useState(() => createStore<LineField | null>(() => null));
    const supplied: Partial<Record<LineField, { from: string }>> = useSuppliedOrigin(form, supply);
    const source = (supplied.factory ?? supplied.country)?.from;

    const fields = useRef<Partial<Record<LineField, Focusable | null>>>({}).current;

    function moveOn(from: LineField): void {
      const next = ORDER.at(ORDER.indexOf(from) + 1);
      if (next) fields[next]?.focus();
      else Keyboard.dismiss();
    }

    function humidityHint(typed: string): Remark | undefined {
      return humidityRemark(typed) ?? (hasReadings ? READINGS_STAY : undefined);
    }

    function field(name: LineField): ReactElement {
      return (
        <TextField
          key={name}
          ref={handle => {
            fields[name] = handle;
          }}
          {...(KEYPADS[name] ?? NAME_KEYBOARD)}
          control={form.control}
          name={name}
          label={ITEM_FIELDS[name].label}
          hint={name === 'humidityPct' ? humidityHint : undefined}
          replaceable={value => name in KEYPADS || !!supplied[name] || value === prefilled?.[name]}
          autoFocus={name === first}
          enterKeyHint={name === ORDER.at(-1) ? 'done' : 'next'}
          submitBehavior="submit"
          onFocus={() => lastFocused.setState(name)}
          onSubmitEditing={() => moveOn(name)}
        />
      );
    }

    function row(names: LineField[], beside?: ReactElement): ReactElement {
      const suggestions = names
        .filter(name => name !== 'name' && !KEYPADS[name])
        .map(suggested => (
          <WhenFocused key={suggested} name={suggested} lastFocused={lastFocused}>
            <SuggestionChips
              control={form.control}
              field={suggested}
              earlier={earlier}
              onChoose={value => {
                form.setValue(suggested, value, { shouldValidate: true });
                moveOn(suggested);
              }}
            />
          </WhenFocused>
        ));
      return (
        <FormRow below={suggestions}>
          {names.map(field)}
          {beside}
        </FormRow>
      );
    }

    const purchaseDate = <PurchaseDateField control={form.control} />;
    return (
      <>
        {row(['name'])}
        {row(['brand', 'line'])}
        {row(['vitola'])}
        <FormSection title="Origin">
          {row(['factory'])}
          {row(['country', 'productionYear'])}
          {source !== undefined && <RemarkLine text={`Filled in from ${source}`} />}
        </FormSection>
        {/* The keyboard covers these as the form opens. */}
        <AfterFirstDraw>
          <FormSection title="Composition">{row(['wrapper', 'binder'])}</FormSection>
          <FormSection title="Storage">
            {row(narrow ? ['quantity', 'humidityPct'] : ['quantity', 'humidityPct', 'priceEach'])}
            {narrow ? row(['priceEach', 'location']) : row(['location'], purchaseDate)}
            {narrow && row([], purchaseDate)}
          </FormSection>
        </AfterFirstDraw>
      </>
    );
  },
);
