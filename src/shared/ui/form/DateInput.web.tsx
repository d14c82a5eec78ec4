import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { FIRST_DAY } from '../../domain/days';
import { makeStyles, RADIUS } from '../../theme/theme';
import { AfterFirstDraw } from '../AfterFirstDraw';
import type { DateInputProps } from './DateInput';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own date input lies unseen over the value, and takes the taps and keys. */
export function DateInput(props: DateInputProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && styles.focused}>
      <View aria-hidden style={props.style}>
        {props.children}
      </View>
      <AfterFirstDraw>
        <input
          type="date"
          aria-label={props.label}
          value={props.value}
          min={FIRST_DAY}
          max={props.today()}
          onChange={event => props.onChange(event.target.value)}
          onClick={event => event.currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={UNSEEN}
        />
      </AfterFirstDraw>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  focused: {
    borderRadius: RADIUS.field,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
}));
