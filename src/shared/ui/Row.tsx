import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { oncePerValue } from '../collections';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  /** Moves what does not fit to another line. */
  wrap?: boolean;
  /** Lines up text of different sizes. */
  baseline?: boolean;
}

const gapStyle = oncePerValue((columnGap: number) => StyleSheet.create({ row: { columnGap } }).row);

export function Row({ gap = 8, spread, wrap, baseline, style, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyle(gap),
        spread && styles.spread,
        wrap && styles.wrap,
        baseline && styles.baseline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', alignContent: 'center', rowGap: 4 },
  baseline: { alignItems: 'baseline', rowGap: 0 },
});
