export interface Price {
  /** In the currency's smallest unit. */
  amount: number;
  currency: string;
  decimals: number;
}

export type PurchaseOutcome =
  | { status: 'owned'; purchaseId: string }
  | { status: 'refused'; message: string }
  | { status: 'unreachable' };

export interface PurchaseProvider {
  getPrice(): Promise<Price>;
  buy(): Promise<PurchaseOutcome>;
  /** By this install, or by the receipt code of a purchase made on another. */
  restore(receipt?: string): Promise<PurchaseOutcome>;
}
