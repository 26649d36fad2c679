/**
 * The end of every CSS font list. Unless a Tamil font is named, Chromium on Linux picks one by a text's first letter.
 * Grantha's font has ப and வ and no other Tamil, so the rest of such a text would not be drawn.
 */
export const SYSTEM_FONTS = 'system-ui, "Noto Sans Tamil", sans-serif';
