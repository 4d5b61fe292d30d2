import type { ViewProps } from 'react-native';
import type { ColorRole } from '@/theme';

export interface MeterProps {
  label: string;
  /** From 0 to 1. More shows as full. */
  value: number;
  /** What a screen reader says in place of the percentage. */
  valueText?: string;
  tone?: ColorRole;
  track?: ColorRole;
}

export const filledShare = (value: number): number => Math.min(1, Math.max(0, value || 0));

export const meterAccess = ({ label, value, valueText }: MeterProps): ViewProps => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.round(filledShare(value) * 100),
  'aria-valuetext': valueText,
});
