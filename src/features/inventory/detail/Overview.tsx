import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useItem, useJournal, useToday } from '../../../services/journal/context';
import { formatDay, timeBetween, type Day } from '../../../shared/domain/days';
import { STAGES, type Item, type Stage } from '../../../shared/domain/records/item';
import { brandAndLine } from '../../../shared/domain/text/format';
import { makeStyles } from '../../../shared/theme/theme';
import { Card, Divider } from '../../../shared/ui/Card';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { Row } from '../../../shared/ui/Row';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Segmented } from '../../../shared/ui/Segmented';
import { Text } from '../../../shared/ui/Text';
import { useStageQuestions } from '../stageQuestions';
import { Facts } from './Facts';
import { LatestReadings } from './LatestReadings';
import { Stepper } from './Stepper';

/** A longer name would fill the screen at the title's size. */
const LONG_NAME = 40;

function StageControl({ item }: { item: Item }): ReactElement {
  const journal = useJournal();
  const { attempt, haptic } = useFeedback();
  const { mayMove } = useStageQuestions();

  async function move(stage: Stage): Promise<void> {
    if (stage === item.stage) return;
    haptic();
    if (await mayMove(item, stage)) await attempt(journal.moveItem(item.id, stage));
  }

  return <Segmented label="Stage" options={STAGES} value={item.stage} onChoose={move} />;
}

function TimeInHumidor({ since }: { since: Day }): ReactElement {
  return (
    <View accessible style={useStyles().time}>
      <Text variant="strong">{timeBetween(since, useToday())}</Text>
      <Text variant="detail" ink="muted">
        since {formatDay(since)}
      </Text>
    </View>
  );
}

export interface OverviewProps {
  itemId: string;
  /** The item's reminder, drawn by that feature. */
  Check: ComponentType<{ item: Item }>;
}

/** All of the detail screen that stands above the tastings. */
export function Overview({ itemId, Check }: OverviewProps): ReactElement | null {
  const styles = useStyles();
  const item = useItem(itemId);
  if (!item) return null;
  const maker = brandAndLine(item);
  return (
    <>
      <View style={styles.head}>
        <View>
          <Text variant={item.name.length > LONG_NAME ? 'headline' : 'title'} role="heading">
            {item.name}
          </Text>
          {maker !== '' && (
            <Text variant="detail" ink="muted">
              {maker}
            </Text>
          )}
        </View>
        <StageControl item={item} />
      </View>
      <Facts item={item} />
      <Card>
        <View>
          <SectionLabel>Storage</SectionLabel>
          <Row wrap spread>
            {item.purchaseDate ? (
              <TimeInHumidor since={item.purchaseDate} />
            ) : (
              <Text variant="strong">On hand</Text>
            )}
            <Stepper item={item} />
          </Row>
        </View>
        <Check item={item} />
        <Divider />
        <LatestReadings itemId={itemId} pct={item.humidityPct} />
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  head: { gap: 12, marginBottom: 12 },
  // On a narrow screen it wraps, and leaves the stepper its place.
  time: { flexGrow: 1, flexBasis: 104 * textScale, maxWidth: '100%' },
}));
