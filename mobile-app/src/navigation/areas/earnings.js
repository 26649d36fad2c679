export default {
  chunk: () => import('../chunks/earnings'),
  screens: {
    Earnings: { path: 'earnings' },
    EarningForm: { path: 'fare-form', isDaily: true },
  },
};
