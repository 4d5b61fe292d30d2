import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';
import type * as Phone from './slider';

export const sliderProps: typeof Phone.sliderProps = ({ min, max, value, valueText, onStep, onSet }) => {
  const keys: Record<string, (() => void) | undefined> = {
    ArrowRight: () => onStep(1),
    ArrowUp: () => onStep(1),
    ArrowLeft: () => onStep(-1),
    ArrowDown: () => onStep(-1),
    Home: () => onSet(min),
    End: () => onSet(max),
  };
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    // The browser scrolls the page up and down, and leaves a sideways drag to the slider.
    style: { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' },
    onKeyDown(event: KeyboardEvent) {
      const act = keys[event.key];
      if (!act || event.altKey || event.metaKey) return;
      event.preventDefault();
      act();
    },
  } as ViewProps;
};

export const focusSlider: typeof Phone.focusSlider = (slider) => slider.focus();
