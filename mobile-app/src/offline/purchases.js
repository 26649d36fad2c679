import { premiumCovers } from '@pahiya/core/billing';

// Set once this account has gone to the store on this device, so that what turns up later is known to be theirs.
const BUYER = 'isBuyer';

/** Whether the server has judged a receipt, as opposed to not having been able to. */
const isVerdict = ({ status }) => [400, 404, 409].includes(status);

/**
 * Carries one account's receipts from the store to the server. `buy` and `restore` give `{ user }` once premium is
 * granted, or else `{ notice }`, the name of what to tell the owner, if anything.
 */
export function createPurchases({ billing, account: { api, storage } }) {
  const refused = new Set();

  const redeem = ({ receipt }) =>
    api.post('/me/purchases', { receipt }).then(
      (user) => ({ user }),
      (failure) => ({ notice: isVerdict(failure) ? failure.code : 'unconfirmed' }),
    );

  return {
    async buy(offerId) {
      // Someone who has paid and is still waiting must not pay twice.
      const paid = (await storage.read(BUYER)) && (await billing.entitlement());
      const earlier = paid ? await redeem(paid) : {};
      if (earlier.user || earlier.notice === 'unconfirmed') return earlier;

      await storage.write(BUYER, true);
      const outcome = await billing.purchase(offerId);
      return outcome.status === 'purchased' ? redeem(outcome) : { notice: outcome.status };
    },

    async restore() {
      await storage.write(BUYER, true);
      const purchase = await billing.restore();
      return purchase ? redeem(purchase) : { notice: 'nothingToRestore' };
    },

    /** Sends a purchase or renewal that the server has not heard of. Gives the account if that changed it. */
    async catchUp(user) {
      const purchase = await billing.entitlement();
      if (!purchase || premiumCovers(user, purchase)) return null;
      const claim = { receipt: purchase.receipt, renewalOnly: !(await storage.read(BUYER)) };
      const key = JSON.stringify(claim);
      if (refused.has(key)) return null;
      return api.post('/me/purchases', claim).catch((failure) => {
        if (!isVerdict(failure)) throw failure;
        refused.add(key);
        return null;
      });
    },
  };
}
