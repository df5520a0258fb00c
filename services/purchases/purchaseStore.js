// A PurchaseStore is what the app needs from an app store:
//   isTestStore     true if nothing is really charged
//   getProducts()   a `{ productId, price }` for each of `monthly`, `yearly` and `lifetime`
//   buy(productId)  the Purchase, or null if the player cancels
//   restore()       every Purchase that the store still holds
//   verify()        the same, asked silently
// Each call gives a promise, which rejects when the store is unreachable or refuses.
//
// A Purchase:
//   productId  the plan
//   expiresAt  the ISO time to which it is paid, or null for lifetime
//   lifetime   whether it never ends
//
// docs/purchases.md gives the rules that a store must keep, and says how a real one plugs in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalStore } from './localStore.js';

export const purchaseStore = createLocalStore({ disk: AsyncStorage });
