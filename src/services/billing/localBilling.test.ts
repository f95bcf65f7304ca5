import { createLocalBilling } from './localBilling';

const DAY = 86_400_000;

function billingWith(approve) {
  const clock = { now: () => clock.time, time: 0, newId: () => 'id' };
  return { clock, billing: createLocalBilling(clock, approve) };
}

test('a purchase grants Pro until its plan runs out', async () => {
  const { billing, clock } = billingWith(async () => true);
  expect((await billing.getPlans()).map(({ id }) => id)).toEqual(['monthly', 'yearly']);
  expect(await billing.purchase('yearly')).toMatchObject({ outcome: 'purchased' });
  expect(await billing.restore()).toMatchObject({ planId: 'yearly', expiresAt: 365 * DAY });
  clock.time = 365 * DAY;
  expect(await billing.getEntitlement()).toBeNull();
});

test('a cancelled or failed purchase changes nothing', async () => {
  const approve = jest
    .fn()
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('No connection'));
  const { billing } = billingWith(approve);
  const { entitlement } = await billing.purchase('monthly');
  expect(await billing.purchase('yearly')).toEqual({ outcome: 'cancelled' });
  expect(await billing.purchase('yearly')).toEqual({ outcome: 'failed', message: 'No connection' });
  expect(await billing.getEntitlement()).toEqual(entitlement);
});
