import { createFakeBilling } from './fakeBilling';

test('a new account has no entitlement', async () => {
  expect(await createFakeBilling().getEntitlements()).toEqual([]);
});

test('a repeated purchase grants one entitlement', async () => {
  const billing = createFakeBilling();
  await billing.purchase('plus');
  await billing.purchase('plus');
  expect(await billing.getEntitlements()).toEqual([{ productId: 'plus' }]);
});

test('restore returns what was purchased', async () => {
  const billing = createFakeBilling();
  const entitlement = await billing.purchase('plus');
  expect(await billing.restore()).toEqual([entitlement]);
});
