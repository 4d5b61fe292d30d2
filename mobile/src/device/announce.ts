import { AccessibilityInfo, type ViewProps } from 'react-native';

/** Has the screen reader say a change that is not otherwise spoken. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Has the screen reader say text that has just appeared inside a view with `liveRegion`. */
export const announceShown = announce;

export const liveRegion: ViewProps = {};
