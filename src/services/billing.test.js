import { createBillingService } from './billing';
import { storeBilling } from '../../modules/store-billing';

jest.mock('../../modules/store-billing', () => ({
  storeBilling: { getPlans: jest.fn(), purchase: jest.fn() },
}));

const billing = createBillingService();

describe('getPlans', () => {
  it('lists the yearly plan first', async () => {
    storeBilling.getPlans.mockResolvedValue([{ period: 'month' }, { period: 'year' }]);

    expect(await billing.getPlans()).toEqual([{ period: 'year' }, { period: 'month' }]);
  });

  it('rejects with store_failed when the store has no plans', async () => {
    storeBilling.getPlans.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'store_failed' });
  });
});

describe('purchase', () => {
  it.each([
    [
      { status: 'active', token: 'jws' },
      { status: 'active', proof: { store: 'apple', token: 'jws' } },
    ],
    [{ status: 'pending' }, { status: 'pending' }],
    [null, null],
  ])('converts the store state %j to %j', async (storeState, expectedState) => {
    storeBilling.purchase.mockResolvedValue(storeState);

    expect(await billing.purchase('morrow.yearly', 'account-token')).toEqual(expectedState);
  });

  it('rejects with store_failed when the native call fails', async () => {
    storeBilling.purchase.mockRejectedValue(new Error('networkError'));

    await expect(billing.purchase('morrow.yearly', 'account-token')).rejects.toMatchObject({
      code: 'store_failed',
    });
  });
});
