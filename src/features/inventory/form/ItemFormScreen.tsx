import { useRef, useState, type ReactElement } from 'react';
import { newId } from '../../../services/ids';
import { useItem, useJournal, useSelect } from '../../../services/journal/context';
import { changedFields } from '../../../shared/collections';
import { itemForm } from '../../../shared/domain/input/itemForm';
import type { ItemFields, Stage } from '../../../shared/domain/records/item';
import type { ScreenProps } from '../../../shared/navigation';
import { announce } from '../../../shared/ui/announce';
import { Button } from '../../../shared/ui/Button';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { AfterFirstDraw } from '../../../shared/ui/AfterFirstDraw';
import { RemarkLine } from '../../../shared/ui/form/FieldFrame';
import { FormScreen } from '../../../shared/ui/form/FormScreen';
import { LeaveGuard } from '../../../shared/ui/form/LeaveGuard';
import { NotesField } from '../../../shared/ui/form/NotesField';
import { useCheckedForm } from '../../../shared/ui/form/useCheckedForm';
import { useDraft } from '../../../shared/ui/form/useDraft';
import { TopBar } from '../../../shared/ui/headers';
import { Row } from '../../../shared/ui/Row';
import { useInventoryView } from '../list/inventoryView';
import { useStageQuestions } from '../stageQuestions';
import { ChosenFields } from './ChosenFields';
import { initialItemValues } from './initialValues';
import { TypedFields } from './TypedFields';

function ItemForm({ route: { params }, navigation }: ScreenProps<'ItemForm'>): ReactElement {
  const { id, afterId } = params;
  const journal = useJournal();
  const view = useInventoryView();
  const { attempt, toast } = useFeedback();
  const { mayMove, offer } = useStageQuestions();
  const [{ edited, like, earlier, unchanged, start, supply }] = useState(() =>
    initialItemValues(journal.store.getState(), params),
  );
  const current = useSelect(state => edited && state.items.get(id));
  const justSaved = useItem(afterId ?? null);
  const saved = useRef(false);

  /** Answers with the stages to offer, or undefined if nothing was saved. */
  async function write(fields: ItemFields): Promise<Stage[] | undefined> {
    if (!edited) {
      return (await attempt(draft.finish(() => journal.addItem(id, fields)))) ? [] : undefined;
    }
    const changes = changedFields<ItemFields>(edited, fields);
    if (current && changes.stage && !(await mayMove(current, changes.stage))) return undefined;
    return (await attempt(journal.editItem(id, changes)))?.result;
  }

  const { form, save } = useCheckedForm({
    start,
    schema: () => itemForm(journal.today(), edited),
    async onSave(fields, next?: 'another'): Promise<boolean> {
      const stages = await write(fields);
      if (!stages) return false;
      saved.current = true;
      view.setState({ savedId: id });
      if (next === 'another') {
        navigation.replaceParams({ id: newId(), afterId: id });
        announce(`Saved ${fields.name}`);
        return true;
      }
      navigation.popTo('ItemDetail', { itemId: id });
      // Without a toast, the copy's detail could be taken for that of the item it was copied from.
      if (like) toast('Added as another item');
      offer(id, stages);
      return true;
    },
  });
  const draft = useDraft(form, {
    // An edit keeps no draft.
    unchanged: edited ? {} : unchanged,
    keep: input =>
      journal.keepItemDraft({ id, input, likeId: like?.id ?? null, ownOrigin: supply.own() }),
    discard: () => journal.discardDraft(id),
  });

  const firstBlank = like ? 'productionYear' : 'name';
  const footer = (
    <>
      {draft.warning && <RemarkLine {...draft.warning} />}
      <Row wrap>
        {!edited && (
          <Button label="Save and add another" kind="other" onPress={() => save('another')} />
        )}
        <Button label="Save" grow onPress={save} />
      </Row>
    </>
  );
  const header = (
    <TopBar
      exit="Cancel"
      title={edited ? 'Edit item' : 'New item'}
      subtitle={justSaved && `Saved ${justSaved.name}`}
    />
  );
  return (
    <FormScreen header={header} footer={footer}>
      <TypedFields
        form={form}
        earlier={earlier}
        supply={supply}
        prefilled={edited ? undefined : unchanged}
        first={edited ? undefined : firstBlank}
        hasReadings={typeof edited?.humidityPct === 'number'}
      />
      <AfterFirstDraw>
        <ChosenFields control={form.control} />
        <NotesField control={form.control} name="notes" />
      </AfterFirstDraw>
      <LeaveGuard
        control={form.control}
        unchanged={unchanged}
        saved={saved}
        gone={!!edited && !current}
        onDiscard={draft.discard}
      />
    </FormScreen>
  );
}

/** "Save and add another" gives the screen a new id, and so a new form. */
export function ItemFormScreen(props: ScreenProps<'ItemForm'>): ReactElement {
  return <ItemForm key={props.route.params.id} {...props} />;
}
