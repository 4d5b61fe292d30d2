import { lazy, startTransition, Suspense, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { PlotProps } from './SeriesPlot';

const SeriesPlot = lazy(() => import('./SeriesPlot'));

const HEIGHT = 156;

/** Holds a chart's place while it loads. To a screen reader the chart is one picture, named by `label`. */
export function ChartFrame({ label, ...plot }: PlotProps & { label: string }) {
  const [width, setWidth] = useState(0);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab measures zero, and its charts should still be drawn when it returns.
    if (layout.width > 0) startTransition(() => setWidth(layout.width));
  }

  return (
    <View accessible role="img" aria-label={label} onLayout={measure} style={styles.frame}>
      <Suspense>{width > 0 && <SeriesPlot {...plot} width={width} height={HEIGHT} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' } });
