import fc from 'fast-check';
import {
  buildCheckInCorrection,
  buildCheckInCreation,
  buildCheckInDeletion,
  listCheckIns,
} from './checkIns.js';
import { applyMergePatch } from './mergePatch.js';

const DATE = '2027-01-08';

const rating = fc.integer({ min: 1, max: 5 });
const text = fc.constantFrom('A walk.', 'An early night.');
const checkInValues = fc
  .record({ mood: rating, energy: rating, intention: text, note: text }, { requiredKeys: [] })
  .filter((values) => Object.keys(values).length > 0);
const checkInLists = fc.array(checkInValues, { minLength: 1, maxLength: 4 });

function buildEntry(checkIn, index = 0) {
  const createdAt = `${DATE}T1${index}:00:00.000Z`;
  return { id: `entry-${index}`, createdAt, localDate: DATE, checkIn };
}

function applyLogChange(buildChanges, options) {
  const { patch } = buildChanges(options).find(({ collection }) => collection === 'dailyLogs');
  return applyMergePatch(options.dailyLog, patch.days[DATE]);
}

function createDailyLog(entries) {
  return entries.reduce(
    (dailyLog, entry) => applyLogChange(buildCheckInCreation, { entry, dailyLog }),
    null,
  );
}

describe('buildCheckInCreation', () => {
  it('takes each field from the latest check-in that has it, in any order of arrival', () => {
    fc.assert(
      fc.property(checkInLists, (checkInList) => {
        const { checkIns, ...fields } = createDailyLog(checkInList.map(buildEntry).reverse());

        expect(fields).toEqual(Object.assign({}, ...checkInList));
      }),
    );
  });

  it('keeps each check-in in the DailyLog', () => {
    const entries = [{ mood: 2, isMorning: true }, { note: 'Better now.' }].map(buildEntry);

    expect(listCheckIns(createDailyLog(entries), DATE)).toEqual(entries);
  });

  it('creates no DailyLog for a blank morning check-in', () => {
    expect(createDailyLog([buildEntry({ isMorning: true })])).toBeNull();
  });

  it.each([
    [{ mood: 3 }, 'sent'],
    [{ note: 'Foggy.' }, 'pending'],
    [{ isMorning: true }, 'pending'],
  ])('gives %j the status %s', (checkIn, expectedStatus) => {
    const [entryChange] = buildCheckInCreation({ entry: buildEntry(checkIn) });

    expect(entryChange.patch.status).toBe(expectedStatus);
  });
});

describe('buildCheckInCorrection', () => {
  it('gives the DailyLog that the corrected values would have created', () => {
    fc.assert(
      fc.property(checkInLists, fc.nat(), checkInValues, (checkInList, index, values) => {
        const entries = checkInList.map(buildEntry);
        const entry = entries[index % entries.length];
        const dailyLog = createDailyLog(entries);

        expect(applyLogChange(buildCheckInCorrection, { entry, dailyLog, values })).toEqual(
          createDailyLog(entries.with(entries.indexOf(entry), { ...entry, checkIn: values })),
        );
      }),
    );
  });

  it('requests no reply when only a rating changes', () => {
    const entry = buildEntry({ mood: 2, note: 'Foggy.' });

    const [entryChange] = buildCheckInCorrection({ entry, values: { mood: 3, note: 'Foggy.' } });

    expect(entryChange.patch).not.toHaveProperty('status');
  });
});

describe('buildCheckInDeletion', () => {
  it('gives the DailyLog that the other check-ins would have created', () => {
    fc.assert(
      fc.property(checkInLists, fc.nat(), (checkInList, index) => {
        const entries = checkInList.map(buildEntry);
        const entry = entries[index % entries.length];
        const dailyLog = createDailyLog(entries);

        expect(applyLogChange(buildCheckInDeletion, { entry, dailyLog })).toEqual(
          createDailyLog(entries.filter((other) => other !== entry)),
        );
      }),
    );
  });
});
