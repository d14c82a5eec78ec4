import { useMemo, type ReactElement } from 'react';
import { useItem, useReadings, useSelect } from '../../services/journal/context';
import { groupBy, idOf } from '../../shared/collections';
import { dayOf } from '../../shared/domain/days';
import { useLeaveWhen, type ScreenProps } from '../../shared/navigation';
import { Divider } from '../../shared/ui/Card';
import { CardSlice } from '../../shared/ui/CardSlice';
import { Loading } from '../../shared/ui/EmptyState';
import { TopBar } from '../../shared/ui/headers';
import { List } from '../../shared/ui/List';
import { Screen } from '../../shared/ui/Screen';
import { ReadingRow } from './ReadingRow';
import { ReadingsChart } from './ReadingsChart';

export function ReadingsScreen({ route }: ScreenProps<'Readings'>): ReactElement {
  const { itemId } = route.params;
  const item = useItem(itemId);
  const readings = useReadings(itemId);
  const loaded = useSelect(state => state.historyLoaded);
  const byDay = useMemo(() => groupBy(readings, each => dayOf(each.recordedAt)), [readings]);
  useLeaveWhen(loaded && readings.length === 0);
  return (
    <Screen>
      <TopBar title="Readings" subtitle={item?.name} />
      {!loaded && <Loading />}
      {readings.length > 0 && (
        <List
          data={readings}
          keyExtractor={idOf}
          renderItem={({ item: reading }) => (
            <CardSlice first={reading === readings[0]} last={reading === readings.at(-1)}>
              {reading !== readings[0] && <Divider />}
              <ReadingRow
                itemId={itemId}
                reading={reading}
                showTime={byDay.get(dayOf(reading.recordedAt))?.length !== 1}
              />
            </CardSlice>
          )}
          ListHeaderComponent={<ReadingsChart readings={readings} />}
        />
      )}
    </Screen>
  );
}
