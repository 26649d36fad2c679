export const EXPENSE_CATEGORIES = [
  'fuel',
  'toll',
  'parking',
  'washing',
  'fine',
  'service',
  'insurance',
  'mod',
  'other',
];

/** Where an electric vehicle's paid charge was taken. Each has its own rate. */
export const CHARGE_PLACES = ['home', 'public'];

/** Mods and insurance cost the same however far a vehicle goes. */
export const isRunningCost = ({ category }) => category !== 'mod' && category !== 'insurance';
