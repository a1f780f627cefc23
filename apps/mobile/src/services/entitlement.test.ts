import { createEntitlementStore, NEW_ENTITLEMENT } from './entitlement';

test('two quick presses spend one free measurement', async () => {
  const store = createEntitlementStore(NEW_ENTITLEMENT, () => Promise.resolve());
  const { spendFree } = store.getState();
  expect(await Promise.all([spendFree('a'), spendFree('a')])).toEqual([true, true]);
  expect(store.getState().entitlement.freeLeft).toBe(2);
});

test('a fourth result is refused until the app is unlocked', async () => {
  const store = createEntitlementStore(NEW_ENTITLEMENT, () => Promise.resolve());
  const { spendFree, verify } = store.getState();
  expect(await Promise.all(['a', 'b', 'c', 'd'].map(spendFree))).toEqual([true, true, true, false]);
  await verify(true);
  expect(await spendFree('d')).toBe(true);
  expect(store.getState().entitlement.freeLeft).toBe(0);
});

test('a failed save spends nothing and can be tried again', async () => {
  const save = jest.fn(() => Promise.resolve()).mockRejectedValueOnce(new Error('disk full'));
  const store = createEntitlementStore(NEW_ENTITLEMENT, save);
  await expect(store.getState().spendFree('a')).rejects.toThrow('disk full');
  expect(store.getState().entitlement.freeLeft).toBe(3);
  expect(await store.getState().spendFree('a')).toBe(true);
  expect(store.getState().entitlement.freeLeft).toBe(2);
});
