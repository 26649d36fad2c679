export default {
  chunk: () => import('../chunks/repeatingCosts'),
  screens: {
    RepeatingCosts: { path: 'repeating-costs' },
    RepeatingCost: { path: 'repeating-costs/:id' },
    RepeatingCostForm: { path: 'repeating-cost-form' },
    PaymentForm: { path: 'repeating-costs/:id/payment' },
  },
};
