/** Returns a daily goal of at least 8,000 steps, with `overrides` applied. */
export function buildGoal(overrides) {
  return {
    id: 'goal',
    title: 'Walk 8,000 steps',
    type: 'steps',
    target: 8000,
    direction: 'atLeast',
    frequency: 'daily',
    archived: false,
    createdAt: '2020-01-01T00:00:00.000Z',
    startDate: '2020-01-01',
    ...overrides,
  };
}

export function buildManualGoal(overrides) {
  return buildGoal({ title: 'Stretch', type: 'manual', target: 1, ...overrides });
}

export function saveGoal(account, { id, ...patch }) {
  return account.writeChanges([{ collection: 'goals', id, patch }]);
}
