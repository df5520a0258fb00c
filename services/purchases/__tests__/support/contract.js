export const CALLS = ['getProducts', 'buy', 'restore', 'verify'];

/**
 * The rules that the app relies on in any PurchaseStore. `createRig` gives, for each test:
 *   store                    a store in which nothing is bought yet
 *   reinstall()              the store as a fresh install on the same account sees it
 *   passExpiry(purchase)     waits until the purchase's paid time is over
 *   setDeviceClock(instant)  sets the device's own clock
 *   allowRenewal()           has subscriptions renew, which they otherwise do not
 *   cancelPayments()         has the player close each payment sheet
 *   disconnect(), reconnect()
 */
export const testStoreContract = (createRig) =>
  describe('as a PurchaseStore', () => {
    let rig;
    let store;
    const lists = async () => [await store.restore(), await store.verify()];

    beforeEach(async () => {
      rig = await createRig();
      ({ store } = rig);
    });

    test('it lists the three plans, each with a price to show', async () => {
      const price = expect.stringMatching(/\d/);
      expect(await store.getProducts()).toEqual(
        ['monthly', 'yearly', 'lifetime'].map((productId) => ({ productId, price })),
      );
    });

    test('a subscription is paid to a later time, and lifetime has no end', async () => {
      const monthly = await store.buy('monthly');
      expect(monthly).toMatchObject({ productId: 'monthly', lifetime: false });
      expect(Date.parse(monthly.expiresAt)).toBeGreaterThan(Date.now());
      expect(await store.buy('lifetime')).toEqual({
        productId: 'lifetime',
        expiresAt: null,
        lifetime: true,
      });
    });

    test('a purchase outlives the install', async () => {
      const yearly = await store.buy('yearly');
      store = await rig.reinstall();
      expect(await lists()).toEqual([[yearly], [yearly]]);
    });

    test('a cancelled payment buys nothing', async () => {
      await rig.cancelPayments();
      expect(await store.buy('yearly')).toBeNull();
      expect(await lists()).toEqual([[], []]);
    });

    test.each([
      ['yearly', 'monthly'],
      ['yearly', 'yearly'],
      ['lifetime', 'yearly'],
    ])('with %s held, buying %s sells nothing and gives what is held', async (heldId, wantedId) => {
      const held = await store.buy(heldId);
      expect(await store.buy(wantedId)).toEqual(held);
      expect(await store.restore()).toEqual([held]);
    });

    test('an ended plan is not listed again, whatever the device’s clock says', async () => {
      const boughtAt = Date.now();
      await rig.passExpiry(await store.buy('monthly'));
      expect(await lists()).toEqual([[], []]);
      await rig.setDeviceClock(boughtAt);
      expect(await lists()).toEqual([[], []]);
    });

    test('an ended plan can be bought again', async () => {
      const first = await store.buy('monthly');
      await rig.passExpiry(first);
      const second = await store.buy('monthly');
      expect(Date.parse(second.expiresAt)).toBeGreaterThan(Date.parse(first.expiresAt));
      expect(await store.verify()).toEqual([second]);
    });

    test('a renewed plan is listed with a later end', async () => {
      const first = await store.buy('monthly');
      await rig.allowRenewal();
      await rig.passExpiry(first);
      const [renewed] = await store.verify();
      expect(Date.parse(renewed.expiresAt)).toBeGreaterThan(Date.parse(first.expiresAt));
    });

    test('while it cannot be reached it rejects, and never answers that nothing is held', async () => {
      const monthly = await store.buy('monthly');
      await rig.disconnect();
      for (const call of CALLS) await expect(store[call]('yearly')).rejects.toThrow();
      await rig.reconnect();
      expect(await lists()).toEqual([[monthly], [monthly]]);
    });
  });
