import type { ViewProps } from 'react-native';

/** Props that run `action` on the space bar. A phone does that for every control by itself. */
export const onSpaceBar = (_action: () => void): ViewProps => ({});

/** Props that let a keyboard reach a scrolling area that may hold no control. */
export const keyboardScrollable: ViewProps = {};
