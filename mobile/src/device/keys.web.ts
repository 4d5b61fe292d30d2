import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';
import type * as Phone from './keys';

export const onSpaceBar: typeof Phone.onSpaceBar = (action) =>
  ({
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) action();
    },
  }) as ViewProps;

export const keyboardScrollable: typeof Phone.keyboardScrollable = { tabIndex: 0 };
