import { useCallback, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useIsGone, useJournal, useSelect } from '../../../services/journal/context';
import { readingsOf } from '../../../shared/domain/humidity/readings';
import { entriesOf } from '../../../shared/domain/records/records';
import { listCounts } from '../../../shared/domain/text/format';
import { useLeaveWhen, useStack } from '../../../shared/navigation';
import { Button } from '../../../shared/ui/Button';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { TopBar } from '../../../shared/ui/headers';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { Overview, type OverviewProps } from './Overview';

/** About the height of the name at the top of the list. */
const NAME_HEIGHT = 36;

interface Props extends OverviewProps {
  /** The item's tastings, drawn by that feature. It scrolls `header` along with them. */
  Tastings: ComponentType<{
    itemId: string;
    header: ReactElement;
    onScroll: (top: number) => void;
  }>;
  onAddTasting: () => void;
}

export function ItemDetail({
  itemId,
  Check,
  Readings,
  Tastings,
  onAddTasting,
}: Props): ReactElement {
  const journal = useJournal();
  const navigation = useStack();
  const [scrolled, setScrolled] = useState(false);
  const onScroll = useCallback((top: number) => setScrolled(top > NAME_HEIGHT), []);
  const name = useSelect(state => state.items.get(itemId)?.name);
  const { confirm, attempt } = useFeedback();
  const overview = useMemo(
    () => <Overview itemId={itemId} Check={Check} Readings={Readings} />,
    [itemId, Check, Readings],
  );
  useLeaveWhen(useIsGone(itemId));

  async function remove(): Promise<void> {
    const state = await journal.wholeState();
    const history = listCounts({
      tasting: entriesOf(state.tastings, itemId).length,
      reading: readingsOf(state, itemId).length,
      draft: [...state.drafts.values()].filter(draft => draft.itemId === itemId).length,
    });
    const sure = await confirm({
      title: 'Delete this item?',
      message: `This deletes ${name}${history && ` and its ${history}`}.`,
      yes: 'Delete',
    });
    if (sure) await attempt(journal.deleteItem(itemId));
  }

  return (
    <Screen footer={<Button label="Add tasting" icon="plus" onPress={onAddTasting} />}>
      <TopBar title={scrolled ? name : undefined}>
        <IconButton
          label="Edit"
          icon="pencil-outline"
          onPress={() => navigation.navigate('ItemForm', { id: itemId })}
        />
        <IconButton label="Delete" icon="trash-can-outline" onPress={remove} />
      </TopBar>
      <Tastings itemId={itemId} header={overview} onScroll={onScroll} />
    </Screen>
  );
}
