export default {
  Earnings: () => require('../../screens/earnings/EarningsScreen').default,
  EarningForm: () => require('../../screens/earnings/EarningFormScreen').default,
};
