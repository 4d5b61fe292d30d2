import { dayTicks, valueTicks } from '@miplan/domain/chartAxes';
import type { DatedValue } from '@miplan/domain/chartSeries';
import { daysFrom, shiftDay, type DayRange } from '@miplan/domain/days';
import type { Metric } from '@miplan/domain/records';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryLine, VictoryScatter } from '@/device/charts';
import { dayAndMonthShort, numberText, percentText } from '@/i18n/format';
import { faces, useTheme } from '@/theme';
import { METRIC_LOOKS } from './metricLooks';

const PADDING = { top: 10, right: 18, bottom: 26, left: 46 };
const BAR_SHARE = 0.7;

export interface PlotProps {
  metric: Metric;
  range: DayRange;
  /** At least one value. */
  series: readonly DatedValue[];
  /** Drawn as a dashed line. */
  goals?: readonly DatedValue[];
}

/** Heavy: `ChartFrame` loads it after the screen has opened. */
export default function SeriesPlot({
  metric,
  range,
  series,
  goals = [],
  width,
  height,
}: PlotProps & { width: number; height: number }) {
  const { colors } = useTheme();
  const { mark, tone } = METRIC_LOOKS[metric];
  const dayCount = daysFrom(range.from, range.to) + 1;
  const dayWidth = (width - PADDING.left - PADDING.right) / dayCount;
  const ticks = valueTicks(
    metric,
    [...series, ...goals].map(({ value }) => value),
  );
  const domain: Record<'x' | 'y', [number, number]> = {
    x: [-0.5, dayCount - 0.5],
    y: [Math.min(...ticks), Math.max(...ticks)],
  };
  // With one domain given to every part there is no need for VictoryChart, which would measure each part again.
  const frame = { standalone: false, width, height, padding: PADDING, domain };
  const placed = (values: readonly DatedValue[]) =>
    values.map(({ date, value }) => ({ x: daysFrom(range.from, date), y: value }));
  const data = placed(series);
  const filled = { data: { fill: colors[tone] } };
  const axis = {
    axis: { stroke: 'none' },
    tickLabels: { fill: colors.muted, fontFamily: faces.regular, fontSize: 12, padding: 8 },
  };

  return (
    <Svg width={width} height={height}>
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        offsetX={PADDING.left}
        tickValues={ticks}
        tickFormat={ticks.map((tick) => (metric === 'adherence' ? percentText(tick) : numberText(tick)))}
        style={{ ...axis, grid: { stroke: colors.outline, strokeDasharray: 'none' } }}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        offsetY={PADDING.bottom}
        tickValues={dayTicks(range)}
        tickFormat={(offset: number) => dayAndMonthShort(shiftDay(range.from, offset))}
        style={{ ...axis, grid: { stroke: 'none' } }}
      />
      {mark === 'line' && data.length > 1 && (
        <VictoryLine {...frame} data={data} style={{ data: { stroke: colors[tone], strokeWidth: 2 } }} />
      )}
      {mark === 'bars' ? (
        <VictoryBar {...frame} data={data} barWidth={dayWidth * BAR_SHARE} style={filled} />
      ) : (
        <VictoryScatter {...frame} data={data} size={Math.max(2.5, Math.min(4, dayWidth / 2))} style={filled} />
      )}
      {goals.length > 0 && (
        <VictoryLine
          {...frame}
          data={placed(goals)}
          interpolation="step"
          style={{ data: { stroke: colors.ink, strokeWidth: 1, strokeDasharray: '4 4' } }}
        />
      )}
    </Svg>
  );
}
