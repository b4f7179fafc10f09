import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { getQueryKey, QUERY_CLIENT_OPTIONS } from '@/storage/queryCache';
import { createEntryIdentity } from './createEntryIdentity';

const NOW = new Date('2027-01-08T12:00:00.000Z');

function buildSession({ storedTime, unsentTime }) {
  const queryClient = new QueryClient(QUERY_CLIENT_OPTIONS);
  queryClient.setQueryData(getQueryKey({ collection: 'entries', limit: 30 }), {
    stored: { createdAt: storedTime },
  });
  const changes = [{ collection: 'entries', id: 'unsent', patch: { createdAt: unsentTime } }];
  const store = createStore(() => ({ writes: [{ changes }] }));
  return { cache: { queryClient }, writeQueue: { store } };
}

describe('createEntryIdentity', () => {
  it.each([
    ['uses the clock after an earlier entry', { storedTime: '2027-01-08T11:00Z' }, '12:00:00.000'],
    [
      'follows a stored entry ahead of the clock',
      { storedTime: '2027-01-08T13:00Z' },
      '13:00:00.002',
    ],
    [
      'follows an unsent entry ahead of the clock',
      { unsentTime: '2027-01-08T13:00Z' },
      '13:00:00.002',
    ],
    ['ignores an unsent entry a year ahead', { unsentTime: '2028-01-08T13:00Z' }, '12:00:00.000'],
  ])('%s', (_title, times, expectedTime) => {
    const { createdAt } = createEntryIdentity(buildSession(times), NOW);

    expect(createdAt).toBe(`2027-01-08T${expectedTime}Z`);
  });
});
