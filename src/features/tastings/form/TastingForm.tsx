import { useRef, useState, type ReactElement } from 'react';
import { useItem, useJournal, useSelect } from '../../../services/journal/context';
import { findTasting } from '../../../services/journal/state';
import { changedFields } from '../../../shared/collections';
import { tastingForm } from '../../../shared/domain/input/tastingForm';
import type { Tasting, TastingFields } from '../../../shared/domain/records/entries';
import type { Item, Stage } from '../../../shared/domain/records/item';
import { brandAndLine, fullName } from '../../../shared/domain/records/labels';
import { dotted } from '../../../shared/domain/text/format';
import { useStack, type StackParams } from '../../../shared/navigation';
import { useTheme } from '../../../shared/theme/theme';
import { BarText } from '../../../shared/ui/BarText';
import { Button } from '../../../shared/ui/Button';
import { Loading } from '../../../shared/ui/EmptyState';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { RemarkLine } from '../../../shared/ui/form/FieldFrame';
import { FormScreen } from '../../../shared/ui/form/FormScreen';
import { LeaveGuard } from '../../../shared/ui/form/LeaveGuard';
import type { Focusable } from '../../../shared/ui/form/TextField';
import { useCheckedForm } from '../../../shared/ui/form/useCheckedForm';
import { useDraft } from '../../../shared/ui/form/useDraft';
import { TopBar } from '../../../shared/ui/headers';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { TextButton } from '../../../shared/ui/TextButton';
import { initialValues } from './initialValues';
import { TakeOne, takesOne } from './TakeOne';
import { DateChip, DateRemark } from './TastingDate';
import { TastingInputs } from './TastingInputs';
import { useDeleteQuestion } from './useDeleteQuestion';

interface Props {
  params: StackParams['TastingForm'];
  /** Makes the one offer that may follow a change to the item. */
  onOffer: (itemId: string, stages: Stage[]) => void;
}

/** `item` is undefined for a cigar that is not in the humidor. */
function OpenForm({ params, item, onOffer }: Props & { item: Item | undefined }): ReactElement {
  const journal = useJournal();
  const navigation = useStack();
  const { narrow, crowded } = useTheme();
  const { attempt } = useFeedback();
  const askToDelete = useDeleteQuestion();
  const [{ edited, unchanged, start }] = useState(() =>
    initialValues(journal.store.getState(), params, journal.today()),
  );
  const gone = useSelect(state =>
    edited ? !findTasting(state, edited.itemId, edited.id) : !!item && !state.items.has(item.id),
  );
  const saved = useRef(false);
  const notes = useRef<Focusable>(null);
  const onHand = edited ? 0 : (item?.quantity ?? 0);

  async function add(fields: TastingFields, { id: itemId }: Item): Promise<Stage[]> {
    const input = form.getValues();
    const takeOne = onHand > 0 && takesOne(input, journal.store.getState());
    const stages = await journal.addTasting({ id: params.id, itemId }, fields, takeOne);
    if (input.takeOne !== null && onHand > 0 && fields.tastedOn === journal.today()) {
      journal.remember({ takeOne });
    }
    return stages;
  }

  async function write({ name, ...fields }: TastingFields & { name: string }): Promise<void> {
    let stages: Stage[] = [];
    if (edited) await journal.editTasting(params, changedFields<TastingFields>(edited, fields));
    else if (item) stages = await add(fields, item);
    else await journal.addTastingWithItem(params.id, name, fields);

    saved.current = true;
    if (edited) navigation.goBack();
    else if (item && !params.fromTimeline) navigation.popTo('ItemDetail', { itemId: item.id });
    else navigation.popTo('Tabs', { screen: 'Timeline' });
    if (item) onOffer(item.id, stages);
  }

  async function remove(tasting: Tasting, owner: Item): Promise<void> {
    const answer = await askToDelete(tasting, owner);
    if (!answer) return;
    const deleted = await attempt(
      draft.finish(() => journal.deleteTasting(owner.id, tasting.id, answer.putBack)),
    );
    if (deleted) onOffer(owner.id, deleted.result);
  }

  const { form, save } = useCheckedForm({
    start,
    schema: () => tastingForm(journal.today(), edited, { needsName: !item }),
    onSave: async (fields): Promise<boolean> =>
      !!(await attempt(draft.finish(() => write(fields)))),
  });
  const draft = useDraft(form, {
    unchanged,
    keep: input => journal.keepDraft(params, input),
    discard: () => journal.discardDraft(params.id),
  });

  const date = <DateChip form={form} />;
  const dateFitsInBar = !(edited ? narrow : crowded);
  const footer = (
    <>
      {draft.warning && <RemarkLine {...draft.warning} />}
      {onHand > 0 && <TakeOne control={form.control} quantity={onHand} />}
      <Row>
        <Button
          label="Add notes"
          kind="other"
          icon="pencil-outline"
          onPress={() => notes.current?.focus()}
        />
        <Button label="Save" grow onPress={save} />
      </Row>
    </>
  );
  const header = (
    <>
      <TopBar
        exit="Cancel"
        title={edited ? 'Edit tasting' : 'New tasting'}
        subtitle={item ? dotted(item.name, brandAndLine(item)) : 'Not in the humidor'}
      >
        {edited && item && (
          <IconButton
            label="Delete"
            icon="trash-can-outline"
            onPress={() => remove(edited, item)}
          />
        )}
        {dateFitsInBar && date}
      </TopBar>
      <BarText>
        <DateRemark control={form.control} purchaseDate={item?.purchaseDate ?? null} />
      </BarText>
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      {!dateFitsInBar && date}
      {edited && item && (
        <TextButton
          label={`Open ${fullName(item)}`}
          icon="archive-outline"
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        />
      )}
      <TastingInputs control={form.control} identity={params} notesRef={notes} />
      <LeaveGuard
        control={form.control}
        unchanged={unchanged}
        saved={saved}
        gone={gone}
        onDiscard={draft.discard}
      />
    </FormScreen>
  );
}

export function TastingForm(props: Props): ReactElement {
  const { itemId, tastingId } = props.params;
  const item = useItem(itemId);
  const ready = useSelect(state => tastingId === null || state.historyLoaded);
  if (ready) return <OpenForm {...props} item={item} />;
  return (
    <Screen>
      <TopBar exit="Cancel" />
      <Loading />
    </Screen>
  );
}
