import { DAY_MS } from '@pahiya/core/dates';
import { choose } from '@pahiya/mobile-app/src/components/dialogs';
import { scopedStorage } from '@pahiya/mobile-app/src/offline/scopedStorage';
import { asBillingService } from '@pahiya/mobile-app/src/services/billing';

const OFFERS = [
  { id: 'yearly', months: 12, priceInr: 499 },
  { id: 'monthly', months: 1, priceInr: 59 },
];

const OUTCOMES = [
  { value: 'purchased', label: 'Pay' },
  { value: 'pending', label: 'Pay slowly', subtitle: 'Like a UPI payment that the bank confirms later' },
  { value: 'failed', label: 'Fail the payment', danger: true },
];

/** A store that takes no money. It asks how each payment ends, and keeps the purchase on this device. */
export function createDevBilling({ storage: deviceStorage, newId }) {
  const storage = scopedStorage(deviceStorage, 'devStore/');

  async function entitlement() {
    const purchase = await storage.read('purchase');
    return purchase && new Date(purchase.expiresAt) > new Date() ? purchase : null;
  }

  async function purchase(offerId) {
    const status = await choose({ title: 'Development store', message: 'No money is taken.', options: OUTCOMES });
    if (!status) return { status: 'cancelled' };
    if (status === 'failed') throw new Error('The payment failed');

    const { months } = OFFERS.find(({ id }) => id === offerId);
    const end = new Date(Date.now() + Math.round((months * 365) / 12) * DAY_MS);
    const bought = { receipt: `dev:${newId()}:${end.getTime()}`, expiresAt: end.toISOString() };
    await storage.write('purchase', bought);
    return status === 'pending' ? { status } : { status, ...bought };
  }

  return asBillingService({ getOffers: async () => OFFERS, purchase, restore: entitlement, entitlement });
}
