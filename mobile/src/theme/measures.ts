import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { card: 22, control: 14, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** In a wider window the app is a centred column. */
export const COLUMN_WIDTH = 560;

// A browser paints with its own face until ours arrives.
const face = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const faces = { regular: face('Inter400'), strong: face('Inter600'), heading: face('SpaceGrotesk700') };

export const textStyles = {
  hero: { fontFamily: faces.heading, fontSize: 40, lineHeight: 46, fontVariant: ['tabular-nums'] },
  title: { fontFamily: faces.heading, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: faces.heading, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: faces.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: faces.strong, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: faces.strong, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: faces.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: faces.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
