import {NOT_OWNED, type Billing} from './types';

/** A browser has no store. */
export function createBilling(): Billing {
  return {
    hasStore: false,
    getPrice: async () => null,
    buy: async () => 'failed',
    restore: async () => 'failed',
    catchUp: async () => 'none',
    cachedEntitlement: async () => NOT_OWNED,
    onOwned: () => undefined,
  };
}
