export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { control: 8, card: 12, chip: 20, header: 24 } as const;

/** Heights of what can be tapped: the least, a button or input, and one for gloves. */
export const target = { min: 44, control: 48, glove: 56 } as const;

export const contentWidth = { form: 720, list: 1200, full: '100%' } as const;
export type ContentWidth = keyof typeof contentWidth;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

/** How far the system's text size enlarges text: on a page, and in a bar that never scrolls out of the way. */
export const maxTextScale = { page: 2, bar: 1.5 } as const;

/** Text that is large already grows less, as the systems' own does. */
export const maxHeadingScale: Partial<Record<keyof typeof typography, number>> = {
  display: 1.4,
  title: 1.6,
  section: 1.8,
};

export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.1)',
  raised: '0 8px 28px rgba(0, 0, 0, 0.28)',
} as const;
