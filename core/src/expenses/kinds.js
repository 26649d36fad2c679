export const EXPENSE_CATEGORIES = [
  'fuel',
  'toll',
  'parking',
  'washing',
  'fine',
  'service',
  'insurance',
  'papers',
  'mod',
  'other',
];

/** Everyone who shares a vehicle sees its expenses, so what is paid under these is never stored as one. */
export const PRIVATE_CATEGORIES = ['emi', 'rent'];

export const SPENDING_CATEGORIES = [...EXPENSE_CATEGORIES, ...PRIVATE_CATEGORIES];

export const REPEATING_CATEGORIES = [
  ...PRIVATE_CATEGORIES,
  'parking',
  'washing',
  'toll',
  'insurance',
  'papers',
  'other',
];
export const REPEAT_UNITS = ['day', 'week', 'month', 'year'];
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** Where an electric vehicle's paid charge was taken. Each has its own rate. */
export const CHARGE_PLACES = ['home', 'public'];

const NOT_RUNNING = new Set(['insurance', 'papers', 'emi', 'rent', 'mod']);

/** The others cost the same however far a vehicle goes. */
export const isRunningCost = ({ category }) => !NOT_RUNNING.has(category);
