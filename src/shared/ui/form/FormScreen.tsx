import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { BarText } from '../BarText';
import { useKeyboardTop } from '../keyboard/keyboardTop';
import { Screen } from '../Screen';
import { fieldHeight } from './FieldFrame';
import { FormScroll } from './FormScroll';

/** The most that a header and a footer take together. */
const BARS = 200;

interface Props {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Fields between a header and a footer. Where no field would fit, the footer scrolls with them. */
export function FormScreen({ header, footer, children }: Props): ReactElement {
  const height = Math.min(useWindowDimensions().height, useKeyboardTop());
  const room = height - useSafeAreaInsets().top - BARS;
  const cramped = room < fieldHeight(useTheme().textScale);
  return (
    <Screen isForm footer={!cramped && footer}>
      {header}
      <FormScroll>
        {children}
        {cramped && <BarText>{footer}</BarText>}
      </FormScroll>
    </Screen>
  );
}
