import type { ReactElement } from 'react';
import { useItem, useReadings } from '../../../services/journal/context';
import { idOf } from '../../../shared/collections';
import { countOf, dotted } from '../../../shared/domain/text/format';
import { useLeaveWhen, type ScreenProps } from '../../../shared/navigation';
import { Divider } from '../../../shared/ui/Card';
import { TopBar } from '../../../shared/ui/headers';
import { List } from '../../../shared/ui/List';
import { Screen } from '../../../shared/ui/Screen';
import { ReadingRow } from './ReadingRow';

export function ReadingsScreen({ route }: ScreenProps<'Readings'>): ReactElement {
  const name = useItem(route.params.itemId)?.name ?? null;
  const readings = useReadings(route.params.itemId);
  useLeaveWhen(readings.length === 0);
  return (
    <Screen>
      <TopBar title="Humidity" subtitle={dotted(countOf(readings.length, 'reading'), name)} />
      <List
        data={readings}
        keyExtractor={idOf}
        renderItem={({ item }) => <ReadingRow reading={item} />}
        ItemSeparatorComponent={Divider}
      />
    </Screen>
  );
}
