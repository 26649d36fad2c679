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
