import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const formLayout = StyleSheet.create({
  fields: { gap: space.md },
  wide: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  closing: { marginBottom: space.md },
  apart: { marginTop: space.md },
});
