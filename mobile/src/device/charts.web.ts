export { VictoryAxis } from 'victory-axis';
export { VictoryBar } from 'victory-bar';
export { VictoryLine } from 'victory-line';
export { VictoryScatter } from 'victory-scatter';
