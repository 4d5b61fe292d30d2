import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHECK_IN_STOPS, type CheckInScale } from '@miplan/domain/checkIns';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/device/haptics';
import { focusSlider, sliderProps } from '@/device/slider';
import { corner, space, useLargeText, useTheme } from '@/theme';
import { answerText, SCALE_COLORS, scaleName, stopWords } from './scales';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';
import { StopDrawing } from './StopDrawing';
import { useSideDrag } from './useSideDrag';

const [MIN, MIDDLE, MAX] = [1, 3, 5];

interface Props {
  scale: CheckInScale;
  question: string;
  value: number | undefined;
  onChange: (scale: CheckInScale, value: number) => void;
  /** A save was tried while this one had no answer. */
  isMissing: boolean;
  /** Each new number above 0 moves the focus here. */
  focusRequest: number;
}

export function ScaleSlider({ scale, question, value, onChange, isMissing, focusRequest }: Props) {
  const { t } = useTranslation('checkIn');
  const { colors } = useTheme();
  const { ink, soft } = SCALE_COLORS[scale];
  const words = stopWords(scale);
  const slider = useRef<View>(null);
  const [stopWidth, setStopWidth] = useState(0);
  const isTextLarge = useLargeText();
  const trackLook = { backgroundColor: colors[soft], marginHorizontal: Math.max(0, (stopWidth - THUMB_SIZE) / 2) };

  function set(wanted: number) {
    const next = Math.min(MAX, Math.max(MIN, wanted));
    if (next === value) return;
    haptics.tick();
    onChange(scale, next);
  }

  const { handlers, isHeld } = useSideDrag((x) => stopWidth > 0 && set(Math.floor(x / stopWidth) + 1));

  useEffect(() => {
    if (focusRequest > 0 && slider.current) focusSlider(slider.current);
  }, [focusRequest]);

  const { style, ...control } = sliderProps({
    min: MIN,
    max: MAX,
    value,
    valueText: value ? answerText(scale, value) : t('unanswered'),
    onStep: (step) => set(value ? value + step : MIDDLE),
    onSet: set,
  });

  return (
    <Card style={[styles.card, isMissing && { borderColor: colors.amberText }]}>
      <View style={styles.titles}>
        {/* The word always has its room: nothing may move under a dragging finger. */}
        <View style={isTextLarge ? undefined : styles.oneLine}>
          <Text variant="section" heading={2}>
            {scaleName(scale)}
          </Text>
          {isMissing ? (
            <Chip icon="arrow-down" tint="amber" label={t('needsAnswer')} />
          ) : (
            <Text variant="section" tone={ink} aria-hidden>
              {value ? words[value - 1] : '\u00A0'}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="muted">
          {question}
        </Text>
      </View>
      <View
        ref={slider}
        aria-label={scaleName(scale)}
        accessibilityHint={question}
        {...control}
        {...handlers}
        onLayout={({ nativeEvent }) => setStopWidth(nativeEvent.layout.width / MAX)}
        style={[styles.slider, style]}
      >
        <View aria-hidden style={styles.stops}>
          <View style={[styles.track, trackLook, isHeld && !value && styles.pressed]} />
          {CHECK_IN_STOPS.map((stop) => (
            <View key={stop} style={styles.stop}>
              <View style={[styles.drawing, !!value && styles.passedOver]}>
                <StopDrawing scale={scale} value={stop} size={30} />
              </View>
              {/* Five words in a row cannot grow much: the chosen one is repeated above at full size. */}
              <Text
                variant="caption"
                tone={stop === value ? 'ink' : 'muted'}
                center
                maxFontSizeMultiplier={1.1}
                style={styles.word}
              >
                {words[stop - 1]}
              </Text>
            </View>
          ))}
          {!!value && stopWidth > 0 && (
            <SliderThumb scale={scale} value={value} stopWidth={stopWidth} isHeld={isHeld} />
          )}
        </View>
      </View>
    </Card>
  );
}

const TRACK_INSET = 4;

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.sm, gap: space.xs },
  titles: { paddingHorizontal: space.sm },
  oneLine: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { paddingVertical: space.xs, borderRadius: corner.control },
  stops: { flexDirection: 'row', pointerEvents: 'none' },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    left: 0,
    right: 0,
    height: THUMB_SIZE - 2 * TRACK_INSET,
    borderRadius: corner.round,
  },
  pressed: { opacity: 0.6 },
  stop: { flex: 1, alignItems: 'center', gap: 2 },
  drawing: { height: THUMB_SIZE, justifyContent: 'center' },
  passedOver: { opacity: 0.7 },
  word: { fontSize: 12, lineHeight: 16 },
});
