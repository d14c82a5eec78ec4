import { useImperativeHandle, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { useJournal } from '../../../services/journal/context';
import { formatDay, yearOf, type Day } from '../../../shared/domain/days';
import { typedWhole } from '../../../shared/domain/input/typed';
import { ITEM_FIELDS } from '../../../shared/domain/items/itemFields';
import type { ItemInput } from '../../../shared/domain/records/drafts';
import { makeStyles, TOUCH } from '../../../shared/theme/theme';
import { DateInput } from '../../../shared/ui/form/DateInput';
import { errorRemark, FieldFrame, valueBox, type Remark } from '../../../shared/ui/form/FieldFrame';
import { useReveal } from '../../../shared/ui/form/FormScroll';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';

const LABEL = ITEM_FIELDS.purchaseDate.label;

function earlyWarning(day: Day, typedYear: string): Remark | undefined {
  const year = v.parse(typedWhole, typedYear);
  const early = day !== '' && year !== null && yearOf(day) < year;
  return early
    ? { text: `This is before the production year, ${year}`, ink: 'warning' }
    : undefined;
}

export function PurchaseDateField({ control }: { control: FormControl<ItemInput> }): ReactElement {
  const styles = useStyles();
  const { today } = useJournal();
  const { field, fieldState } = useController({ control, name: 'purchaseDate' });
  const { value, onChange } = field;
  const year = useWatch({ control, name: 'productionYear' });
  const remark = errorRemark(fieldState.error?.message) ?? earlyWarning(value, year);
  const reveal = useReveal();
  useImperativeHandle(field.ref, () => ({ focus: reveal }));

  return (
    <FieldFrame label={LABEL} empty={value === ''} remark={remark}>
      <DateInput label={LABEL} value={value} today={today} onChange={onChange} style={styles.value}>
        {value !== '' && <Text>{formatDay(value)}</Text>}
      </DateInput>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label="Clear date" icon="close" look="faint" onPress={() => onChange('')} />
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  value: { ...valueBox(textScale), paddingRight: TOUCH },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center', zIndex: 1 },
}));
