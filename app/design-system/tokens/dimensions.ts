export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { word: 9, tile: 16, card: 24, panel: 28, pill: 999 } as const;

export const SIZE = { touchTarget: 44, button: 56, tile: 48, tabBar: 68, content: 640 } as const;

/** Centres a screen's content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZE.content,
  alignSelf: 'center',
} as const;
