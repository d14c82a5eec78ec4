import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useJournal, useToday } from '../../../services/journal/context';
import { formatDay, formatNearDay, type Day } from '../../../shared/domain/days';
import type { TastingInput } from '../../../shared/domain/records/drafts';
import { EDGE, makeStyles, RADIUS, TOUCH, useTheme } from '../../../shared/theme/theme';
import { DateInput } from '../../../shared/ui/form/DateInput';
import { errorRemark, RemarkLine, type Remark } from '../../../shared/ui/form/FieldFrame';
import type { Form, FormControl } from '../../../shared/ui/form/useCheckedForm';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

function dayLabel(day: Day, today: Day): string {
  if (day === '') return 'Date';
  return day === today ? 'Today' : formatNearDay(day, today);
}

export function DateChip({ form }: { form: Form<TastingInput> }): ReactElement {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const journal = useJournal();
  const value = useWatch({ control: form.control, name: 'tastedOn' });

  return (
    <View style={styles.place}>
      <DateInput
        label="Date"
        value={value}
        today={journal.today}
        onChange={day => form.setValue('tastedOn', day, { shouldValidate: true })}
        style={styles.chip}
      >
        <Icon name="calendar" size={16 * textScale} color={colors.text} />
        <Text variant="detail">{dayLabel(value, useToday())}</Text>
      </DateInput>
    </View>
  );
}

interface RemarkProps {
  control: FormControl<TastingInput>;
  purchaseDate: Day | null;
}

/** The date's error or warning. It stays under the top bar, next to the date. */
export function DateRemark({ control, purchaseDate }: RemarkProps): ReactElement | null {
  const styles = useStyles();
  const day = useWatch({ control, name: 'tastedOn' });
  const { errors } = useFormState({ control, name: 'tastedOn' });
  const early: Remark | null =
    purchaseDate !== null && day < purchaseDate
      ? { text: `This is before the purchase date, ${formatDay(purchaseDate)}`, ink: 'warning' }
      : null;
  const remark = errorRemark(errors.tastedOn?.message) ?? early;
  return (
    remark && (
      <View style={styles.remark}>
        <RemarkLine {...remark} />
      </View>
    )
  );
}

const useStyles = makeStyles(({ colors, crowded }) => ({
  place: { alignSelf: crowded ? 'flex-start' : 'auto', marginRight: 12 },
  chip: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  remark: { alignItems: 'flex-end', paddingHorizontal: EDGE, paddingBottom: 4 },
}));
