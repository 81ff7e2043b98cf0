import {Platform} from 'react-native';

import {coded, installExpoModule} from './expoModule';

const AFTER_FIRST_UNLOCK = 0;
const WHEN_UNLOCKED = 5;

/** The native half of expo-secure-store, written from SecureStoreModule.swift and .kt. */
export function installSecureStoreDouble() {
  const vault = {
    items: new Map(),
    /** iOS: the screen is locked, though it has been unlocked since the phone started. */
    locked: false,
    /** Android: the keystore can neither encrypt nor decrypt. */
    broken: false,
    reset: () => Object.assign(vault, {items: new Map(), locked: false, broken: false}),
  };

  function check(accessible, androidCode) {
    if (Platform.OS === 'android' && vault.broken) throw coded(androidCode);
    if (Platform.OS === 'ios' && vault.locked && accessible === WHEN_UNLOCKED)
      throw coded('ERR_KEY_CHAIN', 'User interaction is not allowed.');
  }

  installExpoModule('ExpoSecureStore', {
    AFTER_FIRST_UNLOCK,
    WHEN_UNLOCKED,
    async getValueWithKeyAsync(key) {
      const item = vault.items.get(key);
      if (!item) return null;
      check(item.accessible, 'ERR_DECRYPT');
      return item.value;
    },
    async setValueWithKeyAsync(value, key, {keychainAccessible = WHEN_UNLOCKED}) {
      // An update changes the value alone.
      const accessible = vault.items.get(key)?.accessible ?? keychainAccessible;
      check(accessible, 'ERR_ENCRYPT');
      vault.items.set(key, {value, accessible});
    },
  });
  return vault;
}
