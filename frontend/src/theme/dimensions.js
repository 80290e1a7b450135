export const SCREEN_PADDING = 16;
export const GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const RADII = { input: 12, button: 14, card: 18, header: 26, pill: 999 };

/** Centers content at a readable width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };
