import { useRef, useState, type ReactElement } from 'react';
import { newId } from '../../../services/ids';
import { useJournal, useSelect } from '../../../services/journal/context';
import { changedFields } from '../../../shared/collections';
import {
  itemForm,
  itemInput,
  sameCigar,
  type ItemInput,
} from '../../../shared/domain/items/itemForm';
import type { ById, Item, ItemFields, Stage } from '../../../shared/domain/records/records';
import type { ScreenProps, StackParams } from '../../../shared/navigation';
import { Button } from '../../../shared/ui/Button';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { FormScroll } from '../../../shared/ui/form/FormScroll';
import { LeaveGuard } from '../../../shared/ui/form/LeaveGuard';
import { useCheckedForm } from '../../../shared/ui/form/useCheckedForm';
import { TopBar } from '../../../shared/ui/headers';
import { Screen } from '../../../shared/ui/Screen';
import { useStageQuestions } from '../stageQuestions';
import { ChosenFields } from './ChosenFields';
import { TypedFields } from './TypedFields';

/** How things stood when the form opened. */
interface InitialValues {
  id: string;
  edited?: Item;
  start: ItemInput;
  earlier: Item[];
}

function initialValues(
  items: ById<Item>,
  { editId, likeId }: StackParams['ItemForm'],
): InitialValues {
  const edited = editId ? items.get(editId) : undefined;
  const like = likeId ? items.get(likeId) : undefined;
  return {
    id: editId ?? newId(),
    edited,
    start: itemInput(edited ?? (like && sameCigar(like))),
    earlier: [...items.values()].filter(item => item !== edited),
  };
}

export function ItemFormScreen({ route, navigation }: ScreenProps<'ItemForm'>): ReactElement {
  const journal = useJournal();
  const { attempt, toast } = useFeedback();
  const { mayMove, offer } = useStageQuestions();
  const [{ id, edited, start, earlier }] = useState(() =>
    initialValues(journal.store.getState().items, route.params),
  );
  const current = useSelect(state => edited && state.items.get(id));
  const saved = useRef(false);

  /** Answers with the stages to offer, or undefined if nothing was saved. */
  async function write(fields: ItemFields): Promise<Stage[] | undefined> {
    if (!edited) return (await attempt(journal.addItem(id, fields))) ? [] : undefined;
    const changes = changedFields<ItemFields>(edited, fields);
    if (current && changes.stage && !(await mayMove(current, changes.stage))) return undefined;
    return (await attempt(journal.editItem(id, changes)))?.result;
  }

  const { form, save } = useCheckedForm({
    start,
    schema: () => itemForm(journal.today(), edited),
    async onSave(fields) {
      const stages = await write(fields);
      if (!stages) return false;
      saved.current = true;
      navigation.popTo('ItemDetail', { itemId: id });
      // The copy's screen looks just like the one that it was opened from.
      if (route.params.likeId) toast('Added as another item');
      offer({ id, name: fields.name }, stages);
      return true;
    },
  });

  const firstBlank = route.params.likeId ? 'productionYear' : 'name';
  return (
    <Screen footer={<Button label="Save" onPress={save} />}>
      <TopBar exit="Cancel" title={edited ? 'Edit item' : 'New item'} />
      <FormScroll>
        <TypedFields
          form={form}
          earlier={earlier}
          first={edited ? undefined : firstBlank}
          hasReadings={typeof edited?.humidityPct === 'number'}
        />
        <ChosenFields control={form.control} />
      </FormScroll>
      <LeaveGuard
        control={form.control}
        unchanged={start}
        saved={saved}
        gone={!!edited && !current}
      />
    </Screen>
  );
}
