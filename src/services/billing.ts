export type Entitlement = { productId: string };

/** The contract for a paid tier. Padak has none, so no screen calls it. */
export interface Billing {
  getEntitlements(): Promise<Entitlement[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement[]>;
}
