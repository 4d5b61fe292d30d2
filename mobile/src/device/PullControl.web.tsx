import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const TRIGGER_PX = 48;
const RESISTANCE = 0.5;

/** react-native-web's own RefreshControl does nothing. A ScrollView passes itself in as the child. */
export function PullControl({ refreshing, onRefresh, tintColor, children }: RefreshControlProps) {
  const start = useRef<{ x: number; y: number } | null>(null);
  const [pulled, setPulled] = useState(0);

  function begin({ touches, currentTarget }: TouchEvent) {
    const touch = touches[0];
    const atTop = currentTarget.lastElementChild?.scrollTop === 0;
    // React also bubbles touches from a sheet that is drawn over the page.
    const inside = touch && currentTarget.contains(touch.target as Node);
    start.current = inside && atTop ? { x: touch.clientX, y: touch.clientY } : null;
  }

  function follow({ touches }: TouchEvent) {
    const touch = touches[0];
    if (!touch || !start.current) return;
    const down = touch.clientY - start.current.y;
    const sideways = Math.abs(touch.clientX - start.current.x);
    setPulled(down > 2 * sideways ? Math.min(down * RESISTANCE, TRIGGER_PX) : 0);
  }

  function release() {
    if (pulled === TRIGGER_PX && !refreshing) onRefresh?.();
    setPulled(0);
  }

  const height = refreshing ? TRIGGER_PX : pulled;
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {height > 0 && (
        <ActivityIndicator aria-hidden color={tintColor} style={{ height, opacity: height / TRIGGER_PX }} />
      )}
      {children}
    </div>
  );
}
