import { buildThreadRows } from './buildThreadRows';

const ENTRY = { author: 'user', kind: 'text', localDate: '2027-01-07' };
const REPLY = { ...ENTRY, author: 'coach' };

function listRowTypes(entries, options = { hasOlderEntries: false }) {
  return buildThreadRows(entries, options)
    .map((row) => row.type)
    .join(' ');
}

it('adds one heading and one disclaimer per date', () => {
  expect(listRowTypes([ENTRY, REPLY, REPLY, { ...REPLY, localDate: '2027-01-08' }])).toBe(
    'date user-text coach-text disclaimer coach-text date coach-text disclaimer',
  );
});

it('adds no disclaimer to a crisis reply', () => {
  expect(listRowTypes([{ ...REPLY, isCrisis: true }])).toBe('date coach-text');
});

it('omits the first heading while older entries are not loaded', () => {
  expect(listRowTypes([ENTRY], { hasOlderEntries: true })).toBe('user-text');
});
