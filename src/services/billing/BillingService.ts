/** Each product is named after the plan that it grants. */
export type ProductId = 'monthly' | 'annual' | 'pass';

export interface Product {
  id: ProductId;
  /** In the store's currency, for comparing products. */
  price: number;
  /** As the store formats it, such as `£3.99`. */
  displayPrice: string;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** A receipt is opaque to the app: the server verifies it. Methods reject when the store fails. */
export interface BillingService {
  listProducts: () => Promise<Product[]>;
  purchaseProduct: (productId: ProductId) => Promise<PurchaseResult>;
  /** Resolves with the receipt of the store account's latest purchase, or null if it has none. */
  restorePurchases: () => Promise<string | null>;
  /** Opens the store's subscription settings. */
  manageSubscription: () => Promise<void>;
}
