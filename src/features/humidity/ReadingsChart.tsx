import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { formatDay } from '../../shared/domain/days';
import { USUAL_HUMIDITY } from '../../shared/domain/humidity/range';
import type { AnyReading } from '../../shared/domain/humidity/readings';
import { EDGE, useTheme } from '../../shared/theme/theme';
import { Card } from '../../shared/ui/Card';
import { USUAL_RANGE } from '../../shared/ui/form/humidityRemark';
import { Row } from '../../shared/ui/Row';
import { Text } from '../../shared/ui/Text';
import { layOutChart } from './chart';

const HEIGHT = 140;

export const ReadingsChart = memo(
  ({ readings }: { readings: readonly AnyReading[] }): ReactElement => {
    const { colors, width: screenWidth, textScale } = useTheme();
    const [axisWidth, labelHeight, height] = [36, 16, HEIGHT].map(size => size * textScale);
    const width = screenWidth - 4 * EDGE - 2 - axisWidth;
    const { line, dots, band, from, to, summary } = layOutChart(readings, width, height);
    const format = from.slice(0, 7) === to.slice(0, 7) ? 'MMM D' : 'MMM YYYY';
    const label = `Humidity from ${formatDay(from)} to ${formatDay(to)}. ${summary}. ${USUAL_RANGE}.`;

    const edge = (pct: number, y: number): ReactElement => (
      <Text variant="small" ink="muted" style={[styles.edge, { top: y - labelHeight / 2 }]}>
        {pct}%
      </Text>
    );
    return (
      <Card>
        <View accessible role="img" aria-label={label} style={styles.chart}>
          <View style={{ paddingLeft: axisWidth }}>
            {edge(USUAL_HUMIDITY.high, band.top)}
            {edge(USUAL_HUMIDITY.low, band.bottom)}
            <Svg width={width} height={height}>
              <Rect
                y={band.top}
                width={width}
                height={band.bottom - band.top}
                fill={colors.tones.Opened.fill}
              />
              <Path
                d={line}
                fill="none"
                stroke={colors.primary}
                strokeWidth={readings.length > width / 2 ? 0.5 : 2}
                strokeLinejoin="round"
              />
              <Path
                d={dots}
                stroke={colors.tones.warning.ink}
                strokeWidth={readings.length > width / 2 ? 3 : 7}
                strokeLinecap="round"
              />
            </Svg>
            <Row wrap>
              {[from, to].map((day, index) => (
                <Text key={index} variant="small" ink="muted" style={index > 0 && styles.end}>
                  {formatDay(day, format)}
                </Text>
              ))}
            </Row>
          </View>
          <Text variant="detail" ink="muted">
            {summary}
          </Text>
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  chart: { gap: 8 },
  edge: { position: 'absolute', left: 0 },
  end: { marginLeft: 'auto' },
});
