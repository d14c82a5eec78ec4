import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useIsGone, useJournal } from '../../../services/journal/context';
import { entriesOf } from '../../../services/journal/state';
import { listCounts } from '../../../shared/domain/text/format';
import { useLeaveWhen, useStack } from '../../../shared/navigation';
import { Button } from '../../../shared/ui/Button';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { TopBar } from '../../../shared/ui/headers';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { Overview, type OverviewProps } from './Overview';

interface Props extends OverviewProps {
  /** The item's tastings, drawn by that feature. It scrolls `header` along with them. */
  Tastings: ComponentType<{ itemId: string; header: ReactElement }>;
  onAddTasting: () => void;
}

export function ItemDetail({ itemId, Check, Tastings, onAddTasting }: Props): ReactElement {
  const journal = useJournal();
  const navigation = useStack();
  const { confirm, attempt } = useFeedback();
  const overview = useMemo(() => <Overview itemId={itemId} Check={Check} />, [itemId, Check]);
  useLeaveWhen(useIsGone(itemId));

  async function remove(): Promise<void> {
    const { items, tastings, readings } = await journal.wholeState();
    const history = listCounts({
      tasting: entriesOf(tastings, itemId).length,
      reading: entriesOf(readings, itemId).length,
    });
    const sure = await confirm({
      title: 'Delete this item?',
      message: `This deletes ${items.get(itemId)?.name}${history && ` and its ${history}`}. It can't be undone.`,
      yes: 'Delete',
    });
    if (sure) await attempt(journal.deleteItem(itemId));
  }

  return (
    <Screen footer={<Button label="Add tasting" icon="plus" onPress={onAddTasting} />}>
      <TopBar>
        <IconButton
          label="Add another like this"
          icon="plus-box-multiple-outline"
          onPress={() => navigation.navigate('ItemForm', { likeId: itemId })}
        />
        <IconButton
          label="Edit"
          icon="pencil-outline"
          onPress={() => navigation.navigate('ItemForm', { editId: itemId })}
        />
        <IconButton label="Delete" icon="trash-can-outline" onPress={remove} />
      </TopBar>
      <Tastings itemId={itemId} header={overview} />
    </Screen>
  );
}
