/**
 * `check(receipt)` asks the store about a receipt from the app's BillingService. It gives `{ id, expiresAt }`, where
 * `id` is the same for every receipt and renewal of one purchase and `expiresAt` is a Date, or null for a receipt that
 * the store does not know or has refunded. It throws when the store cannot be asked.
 *
 * Pahiya takes no billing vendor, so there is none until an entry point hands one in.
 */
export default {
  name: 'purchases',
  methods: ['check'],
  optional: true,
  create: () => null,
};
