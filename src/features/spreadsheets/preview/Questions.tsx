import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../services/journal/context';
import { formatDay } from '../../../shared/domain/days';
import { Card } from '../../../shared/ui/Card';
import { ChipChoice, type ChipChoiceProps } from '../../../shared/ui/ChipChoice';
import { Text } from '../../../shared/ui/Text';
import { dayIn, type DateOrder } from '../cells/dates';
import { RATING_SCALES } from '../cells/numbers';
import type { ImportPlan } from '../plan/planImport';
import type { ImportChoices } from '../plan/readRows';

const ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

export function ChipQuestion<T>(props: ChipChoiceProps<T>): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="strong">{props.label}</Text>
      <ChipChoice {...props} />
    </Card>
  );
}

interface Props {
  plan: ImportPlan;
  choices: ImportChoices;
  onAnswer: (answer: Partial<ImportChoices>) => void;
}

/** Asks only what the file leaves open. */
export function Questions({
  plan: { unsettledDate, scale },
  choices,
  onAnswer,
}: Props): ReactElement {
  const today = useToday();
  const readAs = (order: DateOrder, format: string): string =>
    formatDay(dayIn(unsettledDate ?? '', order, today), format);
  return (
    <>
      {unsettledDate !== undefined && (
        <ChipQuestion
          label={`Is ${unsettledDate} in ${ORDERS.map(order => readAs(order, 'MMMM')).join(' or ')}?`}
          options={ORDERS}
          value={choices.dateOrder}
          labelOf={order => readAs(order, 'MMM D')}
          onChoose={dateOrder => onAnswer({ dateOrder })}
        />
      )}
      {scale !== undefined && (
        <ChipQuestion
          label="The ratings are"
          options={RATING_SCALES}
          value={choices.scale ?? scale}
          labelOf={option => `Out of ${option}`}
          onChoose={chosen => onAnswer({ scale: chosen })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 8 } });
