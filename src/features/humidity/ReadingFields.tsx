import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useSelect } from '../../services/journal/context';
import { ITEM_FIELDS } from '../../shared/domain/items/itemFields';
import type { Item } from '../../shared/domain/records/item';
import { isDue } from '../../shared/domain/reminders/due';
import { countOf } from '../../shared/domain/text/format';
import { Button } from '../../shared/ui/Button';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { FormRow } from '../../shared/ui/form/FormScroll';
import { humidityRemark } from '../../shared/ui/form/humidityRemark';
import { TextField, type Focusable } from '../../shared/ui/form/TextField';
import { useCheckedForm } from '../../shared/ui/form/useCheckedForm';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { readingForm } from './readingForm';

interface Props {
  /** The items that the reading will reach. */
  items: readonly Item[];
  /** What to say under the field while it has no warning. */
  note: string;
  /** Drawn above the field, and given a way to put the cursor back in it. */
  above?: (focusField: () => void) => ReactNode;
  onSave: (pct: number, check: boolean) => Promise<void>;
  onClose: () => void;
}

/** The inside of a humidity sheet. Its state must live inside the sheet, or a phone's cursor jumps. */
export function ReadingFields({ items, note, above, onSave, onClose }: Props): ReactElement {
  const { attempt, haptic } = useFeedback();
  const due = useSelect(state => items.filter(item => isDue(item, state, state.now)).length);
  const field = useRef<Focusable>(null);
  const [check, setCheck] = useState(true);
  const { form, save } = useCheckedForm({
    start: { pct: '' },
    schema: () => readingForm,
    async onSave({ pct }) {
      if (!(await attempt(onSave(pct, check && due > 0)))) return false;
      haptic();
      onClose();
      return true;
    },
  });
  return (
    <>
      {above?.(() => field.current?.focus())}
      <FormRow>
        <TextField
          ref={field}
          control={form.control}
          name="pct"
          label={ITEM_FIELDS.humidityPct.label}
          hint={typed => humidityRemark(typed) ?? { text: note }}
          inputMode="decimal"
          autoFocus
          onSubmitEditing={() => save()}
        />
      </FormRow>
      {due > 0 && (
        <SwitchRow
          label={items.length > 1 ? `Mark ${countOf(due, 'due item')} checked` : 'Mark checked'}
          on={check}
          onChange={setCheck}
        />
      )}
      <Button label="Save" onPress={save} />
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </>
  );
}
