import type { Metric } from '@miplan/domain/records';
import type { Glyph } from '@/components/ui/Icon';
import type { ColorRole } from '@/theme';

export const METRIC_LOOKS: Record<Metric, { icon: Glyph; mark: 'line' | 'bars' | 'dots'; tone: ColorRole }> = {
  weight: { icon: 'scale-outline', mark: 'line', tone: 'spruce' },
  waist: { icon: 'body-outline', mark: 'line', tone: 'spruce' },
  hip: { icon: 'accessibility-outline', mark: 'line', tone: 'spruce' },
  adherence: { icon: 'restaurant-outline', mark: 'bars', tone: 'olive' },
  water: { icon: 'water-outline', mark: 'bars', tone: 'water' },
  mood: { icon: 'happy-outline', mark: 'dots', tone: 'olive' },
};
