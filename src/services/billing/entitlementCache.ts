import {AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync} from 'expo-secure-store';

import {NOT_OWNED, type Entitlement} from './types';

const KEY = 'entitlement';

export interface EntitlementCache {
  read(): Promise<Entitlement>;
  grant(): Promise<void>;
}

/** Only ever writes "owned", so a failed read can overwrite nothing. */
export function createEntitlementCache(): EntitlementCache {
  let owned: Entitlement | undefined;
  return {
    async read() {
      try {
        const stored = owned ?? JSON.parse((await getItemAsync(KEY)) ?? 'null');
        if (stored?.proOwned === true) owned = stored;
      } catch {
        // Unreadable means unknown: it is read again next time, and the store is asked meanwhile.
      }
      return owned ?? NOT_OWNED;
    },
    async grant() {
      owned = {proOwned: true, lastVerified: Date.now()};
      // If this fails, Pro holds until the app closes, and the store reports it again at launch.
      await setItemAsync(KEY, JSON.stringify(owned), {
        keychainAccessible: AFTER_FIRST_UNLOCK,
      }).catch(() => undefined);
    },
  };
}
