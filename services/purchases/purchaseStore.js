/**
 * What the app needs from an app store. docs/purchases.md says how a real one plugs in.
 * Every call rejects when the store is unreachable or refuses.
 *
 * @typedef {{ productId: 'monthly' | 'yearly' | 'lifetime', price: string }} Product
 * @typedef {{ productId: string, expiresAt: string | null, lifetime: boolean }} Purchase
 *
 * @typedef {object} PurchaseStore
 * @property {boolean} isTestStore  True if nothing is really charged.
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Purchase | null>} buy  Null if the player cancels.
 * @property {() => Promise<Purchase[]>} restore  The purchases that the store still holds.
 * @property {() => Promise<Purchase[]>} verify  The same, asked silently, with renewed dates.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalStore } from './localStore.js';

/** @type {PurchaseStore} */
export const purchaseStore = createLocalStore({ disk: AsyncStorage });
