/** Takes the place of a store's purchase check. It believes the receipts that dev/app/devBilling.js writes. */
export default function createPurchases() {
  const store = {
    isDown: false,
    receiptFor: (id, expiresAt) => `dev:${id}:${expiresAt.getTime()}`,
  };

  async function check(receipt) {
    if (store.isDown) throw new Error('The development store is down');
    const [, id, expiry] = /^dev:([\w-]{1,64}):(\d{13})$/.exec(receipt) ?? [];
    return id ? { id, expiresAt: new Date(Number(expiry)) } : null;
  }

  return { adapters: { purchases: { check } }, controls: { store } };
}
