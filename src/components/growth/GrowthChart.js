import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';
import { shallow } from 'zustand/shallow';

import { FONTS, SPACING } from '../../constants/theme';
import PercentileBands, { CHART_FONT_SIZE } from './PercentileBands';

const CHART_HEIGHT = 240;
const PERCENTILE_LABEL_WIDTH = 14;

const GrowthChart = ({ chart, label }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [plot, setPlot] = useState(null);

  // LineChart takes the x axis and its labels from the rows, so each tick and the end of the axis
  // is a row without a value.
  const rows = useMemo(
    () =>
      [...chart.ageTicks, ...chart.points, { ageDays: chart.maxAgeDays }]
        .map((row) => ({ value: null, label: '', ...row }))
        .sort((first, second) => first.ageDays - second.ageDays),
    [chart],
  );

  // onLayoutDebug is the only callback of LineChart that reports the plot rectangle.
  const handleChartLayout = useCallback(({ rects }) => {
    const nextPlot = rects.find(({ kind }) => kind === 'plot');
    setPlot((currentPlot) => (shallow(currentPlot, nextPlot) ? currentPlot : nextPlot));
  }, []);

  return (
    <View
      testID="growth-chart"
      style={styles.container}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plot && chart.curve.length > 0 && (
        <PercentileBands chart={chart} plot={plot} width={width} height={CHART_HEIGHT} />
      )}
      {width > 0 && (
        <LineChart
          accessibilityLabel={label}
          data={rows}
          xKey="ageDays"
          series={[{ yKey: 'value', color: colors.accent, strokeWidth: 2.5 }]}
          width={width - PERCENTILE_LABEL_WIDTH}
          height={CHART_HEIGHT}
          yDomain={chart.valueDomain}
          connectNulls
          showHorizontalGridLines
          dots={{ radius: 4, fill: colors.surface, stroke: 'series', strokeWidth: 2.5 }}
          labelStrategy="show"
          edgeLabelPolicy="show"
          formatXLabel={(_ageDays, index) => rows[index].label}
          formatYLabel={String}
          onLayoutDebug={handleChartLayout}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            grid: colors.outline,
            mutedText: colors.textSecondary,
            typography: { fontFamily: FONTS.regular, axisLabelSize: CHART_FONT_SIZE },
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margins cancel the fixed padding of LineChart.
  container: { height: CHART_HEIGHT, marginLeft: -SPACING.sm, marginBottom: -SPACING.xs },
});

export default GrowthChart;
