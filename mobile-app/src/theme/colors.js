const shared = {
  action: '#ff7a1a',
  onAction: '#1a1c20',
  outline: '#e16c17',
  highlight: '#ffc93c',
  fieldBorder: '#8f8d88',
  artwork: '#fff1e4',
  knob: '#ffffff',
  track: 'rgba(143, 141, 136, 0.25)',
  scrim: 'rgba(10, 11, 13, 0.6)',
  glow: 'rgba(255, 122, 26, 0.35)',
  welcome: ['#1a1c20', '#3a2a10', '#7a3d0a'],
  // The landscape on a share card that has no photo.
  scenery: { sky: '#9fd0ee', rock: '#8b7a6b', snow: '#ffffff', road: '#c9a779' },
  // For charts and legends, in order.
  series: [
    '#ff7a1a',
    '#1e9e6f',
    '#5b8def',
    '#3bbcd0',
    '#e0453f',
    '#ffc93c',
    '#9b6bdf',
    '#9dbf3b',
    '#e066a6',
    '#8f8d88',
    '#4a5fc1',
    '#b07a45',
    '#4f8a8b',
  ],
  // [ground, lettering], as the law sets them.
  plates: {
    private: ['#ffffff', '#1a1c20'],
    commercial: ['#ffc93c', '#1a1c20'],
    privateElectric: ['#0d5f42', '#ffffff'],
    commercialElectric: ['#0d5f42', '#ffd75e'],
  },
};

export const PALETTES = {
  light: {
    ...shared,
    page: '#f6f4ef',
    card: '#ffffff',
    hairline: '#e7e4db',
    text: '#1a1c20',
    quiet: '#5b606c',
    hero: '#1a1c20',
    link: '#a84f0f',
    tint: '#fff1e4',
    good: '#167552',
    goodTint: '#e6f5ef',
    due: '#8c5f0b',
    dueTint: '#fdf3df',
    bad: '#bb3732',
    badTint: '#fdecea',
  },
  dark: {
    ...shared,
    page: '#14161a',
    card: '#1d2026',
    hairline: '#2b2f38',
    text: '#f6f4ef',
    quiet: '#a9adb6',
    hero: '#2b2f38',
    link: '#ff9a52',
    tint: '#3a2a10',
    good: '#5fd3a5',
    goodTint: '#15302a',
    due: '#ffc93c',
    dueTint: '#3a2f14',
    bad: '#ff8f8a',
    badTint: '#3b1f1e',
  },
};

/** The ground that each tone's text sits on. */
export const TINT_OF = { good: 'goodTint', due: 'dueTint', bad: 'badTint', link: 'tint', quiet: 'hairline' };
