export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, section: 48 } as const;

export const radius = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;

/** Telugu needs the taller `teluguLineHeight`: native text clips vowel marks at `lineHeight`. */
export const typography = {
  display: { fontSize: 34, lineHeight: 40, teluguLineHeight: 56, fontWeight: 700 },
  title: { fontSize: 26, lineHeight: 32, teluguLineHeight: 42, fontWeight: 700 },
  heading: { fontSize: 18, lineHeight: 24, teluguLineHeight: 29, fontWeight: 700 },
  button: { fontSize: 16, lineHeight: 22, teluguLineHeight: 26, fontWeight: 700 },
  bodyStrong: { fontSize: 16, lineHeight: 22, teluguLineHeight: 26, fontWeight: 600 },
  body: { fontSize: 16, lineHeight: 22, teluguLineHeight: 26, fontWeight: 400 },
  label: { fontSize: 14, lineHeight: 18, teluguLineHeight: 23, fontWeight: 600 },
  captionStrong: { fontSize: 13, lineHeight: 18, teluguLineHeight: 21, fontWeight: 600 },
  caption: { fontSize: 13, lineHeight: 18, teluguLineHeight: 21, fontWeight: 400 },
} as const;

export type TextVariant = keyof typeof typography;
