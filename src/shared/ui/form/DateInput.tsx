import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { dayOf, FIRST_DAY, formatDay, localNoon, type Day } from '../../domain/days';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { useFeedback } from '../feedback/feedback';
import { Sheet } from '../feedback/Sheet';
import { Touch } from '../Touch';

export interface DateInputProps {
  label: string;
  /** Empty when no day is set. */
  value: Day;
  today: () => Day;
  onChange: (day: Day) => void;
  style: StyleProp<ViewStyle>;
  /** How the value looks. */
  children: ReactNode;
}

/** Opens the system's calendar: a dialog on Android, and in a sheet on iOS. */
export function DateInput({
  label,
  value,
  today,
  onChange,
  style,
  children,
}: DateInputProps): ReactElement {
  const { colors, dark } = useTheme();
  const { tell } = useFeedback();
  const [picking, setPicking] = useState<Date | null>(null);
  const choose = (date: Date): void => onChange(dayOf(date.getTime()));
  const range = (): { minimumDate: Date; maximumDate: Date } => ({
    minimumDate: localNoon(FIRST_DAY),
    // After a flight west, a saved date can be ahead of today.
    maximumDate: localNoon(value > today() ? value : today()),
  });

  function open(): void {
    Keyboard.dismiss();
    const shown = localNoon(value || today());
    if (Platform.OS !== 'android') return setPicking(shown);
    DateTimePickerAndroid.open({
      ...range(),
      value: shown,
      onValueChange: (_, date) => choose(date),
      onError: () => tell("Couldn't open the calendar", 'Tap the date to try again.'),
    });
  }

  return (
    <>
      <Touch
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : 'Not set'}
        onPress={open}
        style={style}
      >
        {children}
      </Touch>
      {picking && (
        <Sheet title={label} onClose={() => setPicking(null)}>
          <DateTimePicker
            {...range()}
            display="inline"
            value={picking}
            onValueChange={(_, date) => setPicking(date)}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            style={styles.calendar}
          />
          <Button
            label="Done"
            onPress={() => {
              choose(picking);
              setPicking(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
