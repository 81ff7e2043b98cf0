import {EventEmitter} from 'node:events';
import {Platform} from 'react-native';

import {coded, installExpoModule} from './expoModule';

/** The Android half of expo-iap, written from ExpoIapModule.kt, over Google Play's rules. */
export function installPlayStoreDouble(productId) {
  Platform.OS = 'android';
  const events = new EventEmitter();
  let connected = false;

  const play = {
    /** What the account holds. */
    purchases: [],
    /** How the purchase sheet ends: "purchased", "pending" or an error code. */
    sheet: 'purchased',
    reachable: true,
    acknowledges: true,
    /** The pending payment arrives. Only a connected app hears of it. */
    settle() {
      play.purchases[0].purchaseState = 'purchased';
      if (connected) events.emit('purchase-updated', {...play.purchases[0]});
    },
    /** Google takes back whatever is still not acknowledged. */
    passThreeDays() {
      play.purchases = play.purchases.filter(
        held => held.purchaseState === 'pending' || held.isAcknowledgedAndroid,
      );
    },
    endApp() {
      events.removeAllListeners();
      connected = false;
    },
    reset() {
      play.endApp();
      Object.assign(play, {purchases: [], sheet: 'purchased', reachable: true, acknowledges: true});
    },
  };

  function needConnection() {
    if (!connected) throw coded('service-error', 'Billing client not ready');
  }

  /** A failed purchase is reported twice: as an event, and as a rejection. */
  function refuse(code) {
    const error = {code, message: 'Refused', platform: 'android'};
    events.emit('purchase-error', error);
    throw coded(code, `OPENIAP_ERROR_JSON:${JSON.stringify(error)}`);
  }

  installExpoModule('ExpoIap', {
    ERROR_CODES: {},
    addListener(name, listener) {
      events.on(name, listener);
      return {remove: () => events.off(name, listener)};
    },
    async initConnection() {
      connected = play.reachable;
      if (!connected) throw coded('init-connection');
      return true;
    },
    async fetchProducts(type, skus) {
      needConnection();
      const found = type === 'in-app' && skus.includes(productId);
      return found ? [{id: productId, type, platform: 'android', displayPrice: '£3.99'}] : [];
    },
    async requestPurchase({type, skus}) {
      needConnection();
      if (type !== 'in-app' || `${skus}` !== productId) refuse('sku-not-found');
      if (play.purchases.length > 0) refuse('already-owned');
      if (!['purchased', 'pending'].includes(play.sheet)) refuse(play.sheet);
      const purchase = {
        id: 'GPA.1',
        productId,
        purchaseToken: 'token',
        purchaseState: play.sheet,
        isAcknowledgedAndroid: false,
        isAutoRenewing: false,
        quantity: 1,
        store: 'google',
        transactionDate: 1,
      };
      play.purchases.push(purchase);
      events.emit('purchase-updated', {...purchase});
      return [{...purchase}];
    },
    async getAvailableItems() {
      needConnection();
      return play.purchases.map(held => ({...held}));
    },
    async acknowledgePurchaseAndroid(token) {
      needConnection();
      const held = play.purchases.find(({purchaseToken}) => purchaseToken === token);
      if (held?.purchaseState !== 'purchased' || !play.acknowledges) throw coded('service-error');
      held.isAcknowledgedAndroid = true;
      return {responseCode: 0};
    },
    async consumePurchaseAndroid(token) {
      play.purchases = play.purchases.filter(({purchaseToken}) => purchaseToken !== token);
      return {responseCode: 0, purchaseToken: token};
    },
  });
  return play;
}
