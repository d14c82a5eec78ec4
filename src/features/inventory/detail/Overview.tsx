import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useItem, useJournal, useToday } from '../../../services/journal/context';
import { formatDay, timeBetween } from '../../../shared/domain/days';
import { sameButForCount } from '../../../shared/domain/items/itemFields';
import { STAGES, type Item, type Stage } from '../../../shared/domain/records/item';
import { brandAndLine } from '../../../shared/domain/records/labels';
import { dotted } from '../../../shared/domain/text/format';
import { makeStyles } from '../../../shared/theme/theme';
import { Card, Divider } from '../../../shared/ui/Card';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { Row } from '../../../shared/ui/Row';
import { Segmented } from '../../../shared/ui/Segmented';
import { Text } from '../../../shared/ui/Text';
import { useStageQuestions } from '../stageQuestions';
import { Facts } from './Facts';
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

function Purchase({ item: { purchaseDate, priceEach } }: { item: Item }): ReactElement | null {
  const today = useToday();
  const line = dotted(
    purchaseDate && `Bought ${formatDay(purchaseDate)}`,
    purchaseDate && timeBetween(purchaseDate, today),
    priceEach && `${priceEach} each`,
  );
  if (line === '') return null;
  return (
    <Text variant="detail" ink="muted">
      {line}
    </Text>
  );
}

export interface OverviewProps {
  itemId: string;
  /** The item's reminder and its humidity, each drawn by its own feature. */
  Check: ComponentType<{ item: Item }>;
  Readings: ComponentType<{ itemId: string }>;
}

/** The item's name, stage and facts, which the stepper need not redraw. */
const Description = memo(
  ({ item }: { item: Item }): ReactElement => {
    const styles = useStyles();
    const maker = dotted(brandAndLine(item), item.vitola);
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
      </>
    );
  },
  (before, after) => sameButForCount(before.item, after.item),
);

/** All of the detail screen that stands above the tastings. */
export function Overview({ itemId, Check, Readings }: OverviewProps): ReactElement | null {
  const styles = useStyles();
  const item = useItem(itemId);
  if (!item) return null;
  return (
    <>
      <Description item={item} />
      <Card>
        <View style={styles.stock}>
          <Row wrap spread>
            <View accessible style={styles.onHand}>
              <Text variant="strong">On hand</Text>
              {!!item.location && (
                <Text variant="detail" ink="muted">
                  in {item.location}
                </Text>
              )}
            </View>
            <Stepper item={item} />
          </Row>
          <Purchase item={item} />
        </View>
        <Check item={item} />
        <Divider />
        <Readings itemId={itemId} />
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  head: { gap: 12, marginBottom: 12 },
  stock: { gap: 4 },
  // On a narrow screen it wraps, and leaves the stepper its place.
  onHand: { flexGrow: 1, flexBasis: 104 * textScale, maxWidth: '100%' },
}));
