/**
 * What the app needs from a store. An entry file hands one in as `billing`; with none, Premium cannot be bought.
 * Nothing here grants premium: the app only carries a receipt to the server, which checks it with the store.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Offer[]>} getOffers What is on sale, the one to suggest first.
 * @property {(offerId: string) => Promise<Outcome>} purchase Opens the store's payment. Rejects if that fails.
 * @property {() => Promise<Purchase | null>} restore Asks the store for a running purchase. It may ask to sign in.
 * @property {() => Promise<Purchase | null>} entitlement The running purchase that this device knows of. It shows
 *   nothing and must be cheap, since it is asked after every sync.
 *
 * @typedef {{ id: string, months: number, priceInr: number }} Offer
 * @typedef {{ receipt: string, expiresAt: string }} Purchase
 * @typedef {{ status: 'cancelled' | 'pending' } | ({ status: 'purchased' } & Purchase)} Outcome
 */

const METHODS = ['getOffers', 'purchase', 'restore', 'entitlement'];

/** @returns {BillingService} the implementation, once it is known to be whole. */
export function asBillingService(implementation) {
  const missing = METHODS.filter((method) => typeof implementation[method] !== 'function');
  if (missing.length) throw new TypeError(`The billing service lacks ${missing.join(', ')}`);
  return implementation;
}
