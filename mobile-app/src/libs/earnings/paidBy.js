/** What the fare form offers. An app is stored by its name, so any other can be typed. */
export const PAID_BY = ['cash', 'upi', 'Uber', 'Ola', 'Rapido'];

export const paidByName = (t, paidBy) =>
  paidBy === 'cash' || paidBy === 'upi' ? t(`earnings:paidBy.${paidBy}`) : paidBy;
