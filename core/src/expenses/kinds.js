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

/** Mods and insurance cost the same however far a vehicle goes. */
export const isRunningCost = ({ category }) => category !== 'mod' && category !== 'insurance';
