@import 'tailwindcss';
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/space-grotesk/700.css';

@theme static {
  --color-*: initial;
  --color-page: #f6f4ef;
  --color-card: #ffffff;
  --color-hairline: #e7e4db;
  --color-ink: #1a1c20;
  --color-quiet: #5b606c;
  --color-action: #ff7a1a;
  --color-link: #a84f0f;
  --color-outline: #e16c17;
  --color-tint: #fff1e4;
  --color-field: #8f8d88;
  --color-good: #167552;
  --color-good-tint: #e6f5ef;
  --color-due: #8c5f0b;
  --color-due-tint: #fdf3df;
  --color-bad: #bb3732;
  --color-bad-tint: #fdecea;
  --color-dusk: #3a2a10;
  --color-ember: #7a3d0a;

  --font-sans: 'Inter', system-ui, 'Noto Sans Tamil', sans-serif;
  --font-display: 'Space Grotesk', system-ui, 'Noto Sans Tamil', sans-serif;

  --radius-*: initial;
  --radius-sm: 10px;
  --radius-md: 14px;
  --radius-lg: 20px;
  --default-border-width: 1.5px;
  --shadow-glow: 0 5px 12px rgb(255 122 26 / 35%);
}

@layer base {
  body {
    @apply bg-page text-sm wrap-break-word text-ink antialiased;
  }

  h1,
  h2,
  h3 {
    @apply font-display font-bold;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-outline;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}

@utility eyebrow {
  @apply text-xs font-semibold tracking-wide text-quiet uppercase;
}
