import type { ReactElement } from 'react';
import { useSelect } from '../../../services/journal/context';
import type { Additions } from '../../../services/journal/dataCommands';
import { formatDay } from '../../../shared/domain/days';
import type { ItemFields } from '../../../shared/domain/records/item';
import { strengthLabel } from '../../../shared/domain/records/labels';
import { dotted, listCounts } from '../../../shared/domain/text/format';
import { ItemCard } from '../../../shared/ui/ItemCard';
import { ListLabel } from '../../../shared/ui/SectionLabel';
import { TastingSummary } from '../../../shared/ui/TastingSummary';

const RECORDS_SHOWN = 2;

/** What an item holds beyond its card. */
function restOf({ wrapper, binder, strength, priceEach, flavorTags, notes }: ItemFields): string {
  const facts = dotted(
    wrapper,
    binder,
    strength && strengthLabel(strength),
    priceEach && `${priceEach} each`,
    ...flavorTags,
  );
  return [facts, notes].filter(Boolean).join('\n');
}

/** How many records an import would add, and the first ones as they would be stored. */
export function FirstRecords({ items, tastings }: Additions): ReactElement {
  const stored = useSelect(state => state.items);
  const counts = listCounts({
    tasting: tastings.length,
    [tastings.length > 0 ? 'new item' : 'item']: items.length,
  });
  if (counts === '') return <ListLabel>Nothing to add</ListLabel>;

  const tastingCards = tastings.slice(0, RECORDS_SHOWN).map((tasting, index) => {
    const item = stored.get(tasting.itemId) ?? items.find(({ id }) => id === tasting.itemId);
    return (
      item && (
        <TastingSummary
          key={index}
          item={item}
          tasting={tasting}
          day={formatDay(tasting.tastedOn)}
          noteLines={8}
        >
          {tasting.notes}
        </TastingSummary>
      )
    );
  });
  const itemCards = items
    .slice(0, RECORDS_SHOWN)
    .map((item, index) => <ItemCard key={index} item={item} showPurchase more={restOf(item)} />);
  return (
    <>
      <ListLabel>{`${counts}, starting with`}</ListLabel>
      {tastings.length > 0 ? tastingCards : itemCards}
    </>
  );
}
