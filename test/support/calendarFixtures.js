/** Returns a daily CalendarItem that started in 2020. */
export function buildItem(overrides) {
  return {
    id: 'magnesium',
    kind: 'supplement',
    name: 'Magnesium',
    dose: '300 mg',
    daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    time: '21:30',
    reminder: true,
    startDate: '2020-01-01',
    createdAt: '2020-01-01T08:00:00.000Z',
    ...overrides,
  };
}

/** Stores a CalendarItem for `account`. */
export function saveItem(account, overrides) {
  const { id, ...patch } = buildItem(overrides);
  return account.writeChanges([{ collection: 'calendarItems', id, patch }]);
}
