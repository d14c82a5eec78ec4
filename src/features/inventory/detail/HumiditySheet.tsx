import type { ReactElement } from 'react';
import { useJournal } from '../../../services/journal/context';
import { USUAL_HUMIDITY } from '../../../shared/domain/humidity/range';
import { Button } from '../../../shared/ui/Button';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { Sheet } from '../../../shared/ui/feedback/Sheet';
import { FormRow } from '../../../shared/ui/form/FormScroll';
import { TextField } from '../../../shared/ui/form/TextField';
import { useCheckedForm } from '../../../shared/ui/form/useCheckedForm';
import { readingForm } from './readingForm';

const HINT = { text: `The usual range is ${USUAL_HUMIDITY.low} to ${USUAL_HUMIDITY.high}` };

interface Props {
  itemId: string;
  onClose: () => void;
}

// The text's state must live inside the sheet's portal, or the cursor jumps on a phone.
function ReadingForm({ itemId, onClose }: Props): ReactElement {
  const journal = useJournal();
  const { attempt, haptic } = useFeedback();
  const { form, save } = useCheckedForm({
    start: { pct: '' },
    schema: () => readingForm,
    async onSave({ pct }) {
      if (!(await attempt(journal.logHumidity(itemId, pct)))) return false;
      haptic();
      onClose();
      return true;
    },
  });
  return (
    <>
      <FormRow>
        <TextField
          control={form.control}
          name="pct"
          label="Humidity %"
          hint={() => HINT}
          inputMode="decimal"
          autoFocus
          onSubmitEditing={() => save()}
        />
      </FormRow>
      <Button label="Save" onPress={save} />
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </>
  );
}

export function HumiditySheet(props: Props): ReactElement {
  return (
    <Sheet title="Log humidity" onClose={props.onClose}>
      <ReadingForm {...props} />
    </Sheet>
  );
}
