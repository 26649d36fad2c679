export const TONES = {
  good: 'bg-good-tint text-good',
  due: 'bg-due-tint text-due',
  bad: 'bg-bad-tint text-bad',
  link: 'bg-tint text-link',
  quiet: 'bg-hairline text-quiet',
};
