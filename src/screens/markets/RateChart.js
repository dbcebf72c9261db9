import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '../../theme';
import { findNearestIndex, formatSvgPoints, getChartPoints } from './chartGeometry';

export const CHART_HEIGHT = 128;
const CHART_INSET = 6;
const SPARKLINE_BOX = { width: 64, height: 20, inset: 2 };

/**
 * An area chart of two or more `values`. While it is touched, it reports the nearest one's index.
 *
 * @param {{values: number[], label: string, selectedIndex: number | null,
 *   onSelect: (index: number | null) => void}} props
 */
export function RateChart({ values, label, selectedIndex, onSelect }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = getChartPoints(values, { width, height: CHART_HEIGHT, inset: CHART_INSET });
  const baseline = [points.at(-1), points[0]].map(({ x }) => ({ x, y: CHART_HEIGHT }));
  const selectedPoint = points[selectedIndex];
  const selectNearest = event => onSelect(findNearestIndex(points, event.nativeEvent.locationX));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearest}
      onResponderMove={selectNearest}
      onResponderRelease={() => onSelect(null)}
      onResponderTerminate={() => onSelect(null)}
    >
      <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
        <Polygon
          points={formatSvgPoints([...points, ...baseline])}
          fill={colors.primaryContainer}
        />
        <SeriesLine points={points} color={colors.primary} width={2} />
        {selectedPoint && (
          <>
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y2={CHART_HEIGHT}
              stroke={colors.textMuted}
              strokeDasharray="3 3"
            />
            <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={5} fill={colors.primary} />
          </>
        )}
      </Svg>
    </View>
  );
}

/** Neither green nor red: the month's trend can oppose the day's change beside it. */
export function Sparkline({ values }) {
  const { colors } = useTheme();
  const { width, height } = SPARKLINE_BOX;
  return (
    <Svg aria-hidden width={width} height={height}>
      <SeriesLine points={getChartPoints(values, SPARKLINE_BOX)} color={colors.info} width={1.5} />
    </Svg>
  );
}

function SeriesLine({ points, color, width }) {
  return (
    <Polyline
      points={formatSvgPoints(points)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  // The touch then belongs to the container, to which its location is relative.
  drawing: { pointerEvents: 'none' },
});
