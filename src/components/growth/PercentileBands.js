import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Polygon, Polyline, Text } from 'react-native-svg';

import { FONTS, SPACING } from '../../constants/theme';
import { formatOrdinal } from '../../utils/growthLabels';

export const CHART_FONT_SIZE = 12;

const BAND_OPACITY = 0.12;
const LABELLED_PERCENTILES = [3, 50, 97];

/** Draws the chart's curve inside plot, the rectangle between the line chart's axes. */
const PercentileBands = ({ chart, plot, width, height }) => {
  const { colors } = useTheme();
  const [minValue, maxValue] = chart.valueDomain;
  const lastPoint = chart.curve.at(-1);

  const getX = (ageDays) => plot.x + (plot.width * ageDays) / chart.maxAgeDays;
  const getY = (value) => plot.y + (plot.height * (maxValue - value)) / (maxValue - minValue);
  const getLine = (key) => chart.curve.map((point) => `${getX(point.ageDays)},${getY(point[key])}`);
  const getBand = (lowerKey, upperKey) => [...getLine(upperKey), ...getLine(lowerKey).reverse()];
  const isCurveAtEdge = lastPoint.ageDays === chart.maxAgeDays;
  const hasLabelSpace = getY(lastPoint.p3) - getY(lastPoint.p50) >= CHART_FONT_SIZE;

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} testID="percentile-bands">
      {[getBand('p3', 'p97'), getBand('p15', 'p85')].map((band, index) => (
        <Polygon key={index} points={band.join(' ')} fill={colors.primary} opacity={BAND_OPACITY} />
      ))}
      <Polyline
        points={getLine('p50').join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeDasharray="3 4"
        opacity={0.7}
      />
      {isCurveAtEdge &&
        hasLabelSpace &&
        LABELLED_PERCENTILES.map((percentile) => (
          <Text
            key={percentile}
            x={getX(lastPoint.ageDays) + SPACING.xs}
            y={getY(lastPoint[`p${percentile}`]) + SPACING.xs}
            fill={colors.textSecondary}
            fontFamily={FONTS.regular}
            fontSize={CHART_FONT_SIZE}
          >
            {formatOrdinal(percentile)}
          </Text>
        ))}
    </Svg>
  );
};

export default PercentileBands;
