import type { Billing, Entitlement } from '../src/services/billing';

/** Grants every purchase, and remembers it for the lifetime of the object. */
export function createFakeBilling(): Billing {
  const productIds = new Set<string>();
  const listEntitlements = async (): Promise<Entitlement[]> =>
    [...productIds].map(productId => ({ productId }));
  return {
    getEntitlements: listEntitlements,
    restore: listEntitlements,
    async purchase(productId) {
      productIds.add(productId);
      return { productId };
    },
  };
}
