import { addDays } from '@morrow/functions/domain/dates';
import { getLocalDate } from '@morrow/functions/domain/timeZones';
import { saveItem } from '../support/calendarFixtures';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

const CHECK = {
  itemId: 'magnesium',
  date: '2024-03-05',
  done: true,
  at: '2024-03-05T20:00:00.000Z',
};

async function createAccountWithItem() {
  const account = await backend.createAccount();
  await saveItem(account);
  return account;
}

function getChecks(account) {
  return account.getDays('itemChecks', { startDate: '2024-02-01', endDate: '2024-03-31' });
}

describe('checkItem', () => {
  it('stores the check under its date and item', async () => {
    const account = await createAccountWithItem();

    await account.callRoute('checkItem', CHECK);

    expect(await getChecks(account)).toEqual({
      [CHECK.date]: { magnesium: { done: true, at: CHECK.at } },
    });
  });

  it('keeps the later check when an earlier one arrives after it', async () => {
    const account = await createAccountWithItem();
    await account.callRoute('checkItem', { ...CHECK, done: false, at: '2024-03-05T21:00:00.000Z' });

    await account.callRoute('checkItem', CHECK);

    expect((await getChecks(account))[CHECK.date].magnesium.done).toBe(false);
  });

  it('refuses a future date', async () => {
    const account = await createAccountWithItem();
    const date = addDays(getLocalDate(new Date(), 'UTC'), 3);

    const { body } = await account.callRoute('checkItem', { ...CHECK, date });

    expect(body.error.code).toBe('clock_skew');
  });

  it("accepts a date that has started east of the user's time zone", async () => {
    const account = await createAccountWithItem();
    const date = getLocalDate(new Date(), 'Pacific/Kiritimati');

    expect((await account.callRoute('checkItem', { ...CHECK, date })).status).toBe(200);
  });

  it('refuses an item that the user does not have', async () => {
    const account = await backend.createAccount();

    expect((await account.callRoute('checkItem', CHECK)).status).toBe(404);
  });
});

describe('deleteItem', () => {
  it("removes the item's checks from every month and keeps the others", async () => {
    const account = await createAccountWithItem();
    await saveItem(account, { id: 'zinc' });
    for (const overrides of [{}, { date: '2024-02-05' }, { itemId: 'zinc' }]) {
      await account.callRoute('checkItem', { ...CHECK, ...overrides });
    }

    await account.callRoute('deleteItem', { itemId: 'magnesium' });

    expect(await account.getDocument('calendarItems', 'magnesium')).toBeNull();
    expect(await getChecks(account)).toEqual({ [CHECK.date]: { zinc: expect.anything() } });
  });
});
