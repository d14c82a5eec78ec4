import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelectInView } from '../../../services/journal/context';
import { idOf, type ById } from '../../../shared/collections';
import { searchItems } from '../../../shared/domain/items/itemSearch';
import { itemsByName } from '../../../shared/domain/items/order';
import { isOnHand } from '../../../shared/domain/items/stages';
import { newestTastingFirst, type Tasting } from '../../../shared/domain/records/entries';
import type { Item } from '../../../shared/domain/records/item';
import { entriesOf, type ByItem } from '../../../shared/domain/records/records';
import { dotted } from '../../../shared/domain/text/format';
import { EDGE } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { NAME_KEYBOARD } from '../../../shared/ui/form/TextField';
import { TopBar } from '../../../shared/ui/headers';
import { List, useListRef } from '../../../shared/ui/List';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { SearchBox } from '../../../shared/ui/SearchBox';
import { spoken } from '../../../shared/ui/spoken';
import { Text } from '../../../shared/ui/Text';
import { useOpenTasting, type OpenTasting } from '../useOpenTasting';

/** The boxes on hand, last tasted first, and then the untasted ones by name. */
function boxesOnHand(items: ById<Item>, tastings: ByItem<Tasting>): Item[] {
  const latest = (item: Item): Tasting | undefined => entriesOf(tastings, item.id)[0];
  return itemsByName(items)
    .filter(isOnHand)
    .map(item => ({ item, last: latest(item) }))
    .sort(({ last: a }, { last: b }) =>
      a && b ? newestTastingFirst(a, b) : Number(!a) - Number(!b),
    )
    .map(({ item }) => item);
}

const BoxRow = memo(({ item, onOpen }: { item: Item; onOpen: OpenTasting }): ReactElement => {
  const facts = [item.brand, item.line, item.vitola, item.productionYear];
  const stock = `${item.quantity} on hand`;
  return (
    <Card
      label={spoken(item.name, ...facts, stock)}
      onPress={() => onOpen({ itemId: item.id, tastingId: null, fromTimeline: true })}
      style={styles.box}
    >
      <Text variant="name" numberOfLines={2}>
        {item.name}
      </Text>
      <Text variant="detail" ink="muted" numberOfLines={2}>
        {dotted(stock, ...facts)}
      </Text>
    </Card>
  );
});

/** Asks which cigar a tasting from Timeline is of. */
export function ChooseCigarScreen(): ReactElement {
  const open = useOpenTasting();
  const [query, setQuery] = useState('');
  const items = useSelectInView(state => state.items);
  const tastings = useSelectInView(state => state.tastings);
  const boxes = useMemo(() => boxesOnHand(items, tastings), [items, tastings]);
  const { whole, partial } = useMemo(() => searchItems(boxes, query), [boxes, query]);
  const list = useListRef<Item>(query);

  const notOwned = (
    <Button
      label="Not in the humidor"
      kind={whole.length > 0 ? 'other' : 'main'}
      onPress={() => open({ itemId: null, tastingId: null, name: query, fromTimeline: true })}
    />
  );
  return (
    <Screen isForm footer={notOwned}>
      <TopBar exit="Cancel" title="Add tasting" subtitle="Which cigar was it?" />
      <Row style={styles.search}>
        <SearchBox {...NAME_KEYBOARD} autoFocus query={query} onChange={setQuery} />
      </Row>
      {whole.length + partial.length > 0 ? (
        <List
          ref={list}
          data={whole.concat(partial)}
          keyExtractor={idOf}
          renderItem={({ item }) => <BoxRow item={item} onOpen={open} />}
        />
      ) : (
        <Text ink="muted" style={styles.none}>
          No box on hand{query && ' has that name'}. You can log it as a cigar that is not in the
          humidor.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: EDGE, paddingBottom: 8 },
  box: { gap: 0, marginBottom: 8 },
  none: { padding: EDGE, textAlign: 'center' },
});
