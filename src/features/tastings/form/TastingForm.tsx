import { useRef, useState, type ReactElement } from 'react';
import { useIsGone, useItem, useJournal, useSelect } from '../../../services/journal/context';
import { findTasting } from '../../../services/journal/state';
import type { FormIdentity } from '../../../services/journal/tastingCommands';
import { changedFields } from '../../../shared/collections';
import { formatDay } from '../../../shared/domain/days';
import { tastingForm } from '../../../shared/domain/items/itemForm';
import type {
  Item,
  Stage,
  Tasting,
  TastingFields as Fields,
} from '../../../shared/domain/records/records';
import { useStack } from '../../../shared/navigation';
import { useTheme } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Loading } from '../../../shared/ui/EmptyState';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { RemarkLine } from '../../../shared/ui/form/FieldFrame';
import { FormScroll } from '../../../shared/ui/form/FormScroll';
import { LeaveGuard } from '../../../shared/ui/form/LeaveGuard';
import { useCheckedForm } from '../../../shared/ui/form/useCheckedForm';
import { TopBar } from '../../../shared/ui/headers';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { initialValues, previousTasting } from './initialValues';
import { TakeOne } from './TakeOne';
import { DateChip, DateRemark } from './TastingDate';
import { TastingFields } from './TastingFields';
import { useDraft } from './useDraft';

interface Props {
  identity: FormIdentity;
  /** Makes the one offer that may follow a new tasting. */
  onOffer: (item: Item, stages: Stage[]) => void;
}

function OpenForm({ identity, item, onOffer }: Props & { item: Item }): ReactElement {
  const journal = useJournal();
  const navigation = useStack();
  const { narrow, crowded } = useTheme();
  const { attempt, confirm } = useFeedback();
  const [{ edited, unchanged, start }] = useState(() =>
    initialValues(journal.store.getState(), identity, journal.today()),
  );
  const previous = useSelect(state => previousTasting(state, identity));
  const itemGone = useIsGone(item.id);
  const deleted = useSelect(state => !!edited && !findTasting(state, item.id, edited.id));
  const saved = useRef(false);
  const canTakeOne = !edited && item.quantity > 0;

  async function add(fields: Fields): Promise<void> {
    const takeOne = canTakeOne && form.getValues('takeOne');
    const stages = await journal.addTasting(identity, fields, takeOne);
    if (canTakeOne && fields.tastedOn === journal.today()) journal.remember({ takeOne });
    saved.current = true;
    navigation.popTo('ItemDetail', { itemId: item.id });
    onOffer(item, stages);
  }

  async function edit(tasting: Tasting, fields: Fields): Promise<void> {
    await journal.editTasting(identity, changedFields<Fields>(tasting, fields));
    saved.current = true;
    navigation.goBack();
  }

  async function remove({ id, tastedOn }: Tasting): Promise<void> {
    const sure = await confirm({
      title: 'Delete this tasting?',
      message: `This deletes the ${formatDay(tastedOn)} tasting of ${item.name}. It can't be undone.`,
      yes: 'Delete',
    });
    if (sure) await attempt(draft.finish(() => journal.deleteTasting(item.id, id)));
  }

  async function onSave(fields: Fields): Promise<boolean> {
    return !!(await attempt(draft.finish(() => (edited ? edit(edited, fields) : add(fields)))));
  }

  const { form, save } = useCheckedForm({
    start,
    schema: () => tastingForm(journal.today(), edited),
    onSave,
  });
  const draft = useDraft(identity, form, unchanged);

  const date = <DateChip form={form} />;
  const dateFitsInBar = !(edited ? narrow : crowded);
  const footer = (
    <>
      {draft.failing && (
        <RemarkLine ink="warning" text="No draft could be kept. Save before you leave the app." />
      )}
      {canTakeOne && <TakeOne control={form.control} quantity={item.quantity} />}
      <Button label="Save" onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <TopBar exit="Cancel" title={edited ? 'Edit tasting' : 'New tasting'} subtitle={item.name}>
        {edited && (
          <IconButton label="Delete" icon="trash-can-outline" onPress={() => remove(edited)} />
        )}
        {dateFitsInBar && date}
      </TopBar>
      <DateRemark control={form.control} purchaseDate={item.purchaseDate} />
      <FormScroll>
        {!dateFitsInBar && date}
        <TastingFields control={form.control} previous={previous} />
      </FormScroll>
      <LeaveGuard
        control={form.control}
        unchanged={unchanged}
        saved={saved}
        gone={itemGone || deleted}
        onDiscard={async () =>
          !!(await attempt(draft.finish(() => journal.discardDraft(identity.id))))
        }
      />
    </Screen>
  );
}

export function TastingForm({ identity: asked, onOffer }: Props): ReactElement {
  // A double tap opens the form once, and then hands it a second id.
  const [identity] = useState(asked);
  const item = useItem(identity.itemId);
  const ready = useSelect(state => identity.tastingId === null || state.historyLoaded);
  if (item && ready) return <OpenForm identity={identity} item={item} onOffer={onOffer} />;
  return (
    <Screen>
      <TopBar exit="Cancel" />
      <Loading />
    </Screen>
  );
}
