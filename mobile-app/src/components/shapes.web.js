// For drawings that need no more than SVG's own attributes. A browser draws these far sooner than the library's.
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
