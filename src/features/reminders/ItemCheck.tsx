import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal, useSelect, useToday } from '../../services/journal/context';
import { dayOf, formatNearDay, type Instant } from '../../shared/domain/days';
import type { Item } from '../../shared/domain/records/item';
import { dueAt, isDue } from '../../shared/domain/reminders/due';
import { DueBadge } from '../../shared/ui/Badge';
import { Divider } from '../../shared/ui/Card';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { Row } from '../../shared/ui/Row';
import { Text } from '../../shared/ui/Text';
import { TextButton } from '../../shared/ui/TextButton';

/** When an aging item was last checked, and when it is to be next. */
export function ItemCheck({ item }: { item: Item }): ReactElement | null {
  const journal = useJournal();
  const { attempt, haptic } = useFeedback();
  const today = useToday();
  const next = useSelect(({ settings, now }) => dueAt(item, settings, now));
  const due = useSelect(state => isDue(item, state, state.now));
  if (item.stage !== 'Aging') return null;

  const on = (instant: Instant): string =>
    dayOf(instant) === today ? 'today' : formatNearDay(dayOf(instant), today);

  return (
    <>
      <Divider />
      <Row wrap spread>
        <View accessible style={styles.dates}>
          {due && <DueBadge />}
          <Text variant="detailStrong">
            {item.lastCheckedAt === null
              ? 'Not checked yet'
              : `Last checked ${on(item.lastCheckedAt)}`}
          </Text>
          <Text variant="detail" ink="muted">
            {next === null
              ? 'Reminders are off'
              : `${due ? 'Due since' : 'Next check:'} ${on(next)}`}
          </Text>
        </View>
        <TextButton
          label="Mark checked"
          onPress={() => {
            haptic();
            return attempt(journal.markChecked([item.id]));
          }}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ dates: { maxWidth: '100%', alignItems: 'flex-start', gap: 2 } });
