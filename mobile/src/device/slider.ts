import { AccessibilityInfo, type View, type ViewProps } from 'react-native';

export interface SliderState {
  min: number;
  max: number;
  /** Undefined until it is set. */
  value: number | undefined;
  valueText: string;
  onStep: (step: 1 | -1) => void;
  onSet: (value: number) => void;
}

/** Props that make a view a slider for screen readers and keyboards. */
export function sliderProps({ valueText, onStep }: SliderState): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    // Given a range as well, the system would read a percentage.
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

export const focusSlider = (slider: View): void => AccessibilityInfo.sendAccessibilityEvent(slider, 'focus');
