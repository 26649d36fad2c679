export default {
  RepeatingCosts: () => require('../../screens/repeatingCosts/RepeatingCostsScreen').default,
  RepeatingCost: () => require('../../screens/repeatingCosts/RepeatingCostScreen').default,
  RepeatingCostForm: () => require('../../screens/repeatingCosts/RepeatingCostFormScreen').default,
  PaymentForm: () => require('../../screens/repeatingCosts/PaymentFormScreen').default,
};
