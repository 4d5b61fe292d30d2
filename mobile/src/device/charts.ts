// Each part by its own path: the package's index also brings pies, brushes, zoom and tooltips.
export { VictoryAxis } from 'victory-native/lib/components/victory-axis';
export { VictoryBar } from 'victory-native/lib/components/victory-bar';
export { VictoryLine } from 'victory-native/lib/components/victory-line';
export { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
