export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radius = { sm: 10, md: 14, lg: 20, full: 999 };
export const BORDER = 1.5;
export const TARGET = 44;
export const COLUMN_WIDTH = 560;
