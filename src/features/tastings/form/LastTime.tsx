import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelect } from '../../../services/journal/context';
import { formatDay } from '../../../shared/domain/days';
import type { FormIdentity, TastingInput } from '../../../shared/domain/records/drafts';
import { inTagOrder } from '../../../shared/domain/records/flavors';
import { strengthLabel } from '../../../shared/domain/records/labels';
import { entriesOf } from '../../../shared/domain/records/records';
import { TOUCH, useTheme } from '../../../shared/theme/theme';
import { Card } from '../../../shared/ui/Card';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { Icon } from '../../../shared/ui/Icon';
import { Rating } from '../../../shared/ui/Rating';
import { Row } from '../../../shared/ui/Row';
import { spoken } from '../../../shared/ui/spoken';
import { starsLabel } from '../../../shared/ui/Stars';
import { Text } from '../../../shared/ui/Text';
import { TextButton } from '../../../shared/ui/TextButton';
import { Touch } from '../../../shared/ui/Touch';

interface Props {
  control: FormControl<TastingInput>;
  identity: FormIdentity;
}

/** The item's latest other tasting up to the form's date. It opens to its whole notes. */
export function LastTime({
  control,
  identity: { id, itemId, tastingId },
}: Props): ReactElement | null {
  const { colors, textScale } = useTheme();
  const [open, setOpen] = useState(false);
  const tastedOn = useWatch({ control, name: 'tastedOn' });
  const { field: chosen } = useController({ control, name: 'flavorTags' });
  const last = useSelect(({ tastings }) =>
    entriesOf(tastings, itemId).find(
      each => each.id !== (tastingId ?? id) && each.tastedOn <= tastedOn,
    ),
  );
  if (!last) return null;

  const { rating, flavorTags, strength, notes } = last;
  const day = formatDay(last.tastedOn);
  return (
    <Card style={styles.card}>
      <Row wrap spread>
        <Touch
          aria-label={spoken('Last time', day, rating && starsLabel(rating), ...flavorTags)}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={[styles.line, { flexBasis: 160 * textScale }]}
        >
          <Row wrap gap={4}>
            <Text variant="detailStrong">Last time</Text>
            <Text variant="detail" ink="muted">
              {day}
            </Text>
            <Row gap={4}>
              {rating !== null && <Rating text={String(rating)} />}
              <Icon
                name={open ? 'chevron-up' : 'chevron-down'}
                size={16 * textScale}
                color={colors.muted}
              />
            </Row>
          </Row>
          {flavorTags.length > 0 && (
            <Text variant="detail" numberOfLines={open ? undefined : 1}>
              {flavorTags.join(', ')}
            </Text>
          )}
        </Touch>
        {flavorTags.length > 0 && (
          <TextButton
            label="Same tags"
            onPress={() => chosen.onChange(inTagOrder([...chosen.value, ...flavorTags]))}
          />
        )}
      </Row>
      {open && (
        <View style={styles.notes}>
          {strength !== null && (
            <Text variant="detail" ink="muted">
              {strengthLabel(strength)}
            </Text>
          )}
          <Text ink={notes ? 'text' : 'muted'}>{notes || 'No notes that time.'}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: 0, paddingVertical: 4 },
  line: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH, justifyContent: 'center' },
  notes: { paddingBottom: 8 },
});
