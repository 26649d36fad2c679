import { DAY_MS } from '@pahiya/core/dates';

export const TARGETS = { post: 'Post', comment: 'Comment', user: 'Profile' };

export const REASONS = {
  spam: 'Spam',
  abuse: 'Abuse',
  dangerous: 'Dangerous',
  explicit: 'Explicit',
  privacy: 'Private details',
  scam: 'Scam',
  words: 'A listed word',
  other: 'Something else',
};

export const DECISIONS = {
  dismiss: {
    label: 'Dismiss',
    title: 'Dismiss these reports?',
    message: 'It stays up, and its reports are closed.',
    isLenient: true,
  },
  restore: {
    label: 'Restore',
    message: 'Everyone can see it again, and any open reports are closed.',
    isLenient: true,
  },
  hide: { label: 'Hide', message: 'Others stop seeing it. It stays in this queue until you restore or remove it.' },
  uphold: {
    label: 'Leave photos',
    title: 'Leave its photos as they are?',
    message:
      'The post stays removed and its reports are closed. Photos that their owner shares anyway stay on the profile.',
  },
  remove: {
    label: 'Remove',
    message: 'Others stop seeing it, and its reports are closed. Its author may be shown your reason.',
  },
};

/** India's IT Rules require quick removals, so a report that has waited a day shows as late. */
export const waitTone = (reportedAt) => (Date.now() - new Date(reportedAt) > DAY_MS ? 'bad' : 'due');
