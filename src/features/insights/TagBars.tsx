import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { makeStyles, useTheme } from '../../shared/theme/theme';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import type { TagAcrossYears, YearSummary } from './yearComparison';

/** The part of each line's height that its bar fills. */
const THICKNESS = 0.56;

export function useYearColor(): (index: number) => string {
  const { dark, colors } = useTheme();
  // Past the palette, steps of the golden angle keep the hues apart.
  return index => colors.series[index] ?? `hsl(${(index * 137.5) % 360}, 45%, ${dark ? 68 : 40}%)`;
}

interface Props extends TagAcrossYears {
  years: readonly YearSummary[];
}

/**
 * One group of the chart: a tag's bar for each year. The labels are real text and the bars are
 * placed in percent of their height, so the chart grows with the reader's text size.
 */
export function TagBars({ tag, percents, years }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorOf = useYearColor();
  const values = years.map(({ year }, index) => `${percents[index]}% in ${year}`);
  const line = 100 / years.length;

  return (
    <Card>
      <View accessible role="img" aria-label={`${tag}: ${values.join(', ')}`}>
        <Text variant="strong">{tag}</Text>
        <View style={styles.chart}>
          <Text variant="detail" ink="muted" style={styles.labels}>
            {years.map(({ year }) => year).join('\n')}
          </Text>
          <View style={styles.bars}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              {years.map(({ year }, index) => {
                const y = `${line * (index + (1 - THICKNESS) / 2)}%`;
                const bar = { y, height: `${line * THICKNESS}%`, rx: 3 };
                return (
                  <Fragment key={year}>
                    <Rect {...bar} width="100%" fill={colors.background} />
                    <Rect {...bar} width={`${percents[index]}%`} fill={colorOf(index)} />
                  </Fragment>
                );
              })}
            </Svg>
          </View>
          <Text variant="detailStrong" style={[styles.labels, styles.percents]}>
            {percents.map(percent => `${percent}%`).join('\n')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ textScale, type }) => ({
  chart: { flexDirection: 'row', gap: 8, marginTop: 4 },
  labels: { flexShrink: 0, lineHeight: type.body.lineHeight, fontVariant: ['tabular-nums'] },
  bars: { flex: 1 },
  percents: { minWidth: 40 * textScale, textAlign: 'right' },
}));
