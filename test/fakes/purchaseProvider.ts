import type { PurchaseProvider } from '../../src/ports/purchaseProvider';

export const PURCHASE_TOKEN = 'stand-in-purchase';

/** Sells Premium with no network: buying switches ownership on, and restoring reports it. */
export function createStandInPurchases(): PurchaseProvider {
  let isOwned = false;
  const restore: PurchaseProvider['restore'] = async () =>
    isOwned
      ? { status: 'owned', purchaseId: PURCHASE_TOKEN }
      : { status: 'refused', message: 'No purchase found' };
  return {
    getPrice: async () => ({ amount: 499, currency: 'USD', decimals: 2 }),
    buy() {
      isOwned = true;
      return restore();
    },
    restore,
  };
}
