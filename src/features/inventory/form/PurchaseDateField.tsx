import { useImperativeHandle, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useJournal } from '../../../services/journal/context';
import { formatDay } from '../../../shared/domain/days';
import type { ItemInput } from '../../../shared/domain/items/itemForm';
import { makeStyles, TOUCH } from '../../../shared/theme/theme';
import { DateInput } from '../../../shared/ui/form/DateInput';
import { errorRemark, FieldFrame, valueBox } from '../../../shared/ui/form/FieldFrame';
import { useReveal } from '../../../shared/ui/form/FormScroll';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';

const LABEL = 'Purchase date';

export function PurchaseDateField({ control }: { control: FormControl<ItemInput> }): ReactElement {
  const styles = useStyles();
  const { today } = useJournal();
  const { field, fieldState } = useController({ control, name: 'purchaseDate' });
  const { value, onChange } = field;
  const reveal = useReveal();
  useImperativeHandle(field.ref, () => ({ focus: reveal }));

  return (
    <FieldFrame label={LABEL} empty={value === ''} remark={errorRemark(fieldState.error?.message)}>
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
