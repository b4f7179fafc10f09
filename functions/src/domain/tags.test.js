import { resolveDayTags } from './tags';

describe('resolveDayTags', () => {
  it('leaves unmentioned tags unknown on a date without an entry of its own', () => {
    expect(resolveDayTags({ byEntryId: { nextDay: { alcohol: true } } })).toEqual({
      alcohol: true,
    });
  });

  it('sets unmentioned tags to false on a date with an analysed entry', () => {
    expect(resolveDayTags({ analyzedEntryIds: { evening: true } }).alcohol).toBe(false);
  });

  it('prefers true when entries disagree', () => {
    const byEntryId = { evening: { alcohol: true }, noon: { alcohol: false } };

    expect(resolveDayTags({ byEntryId }).alcohol).toBe(true);
  });

  it('prefers a correction to the entries', () => {
    const day = { byEntryId: { evening: { alcohol: true } }, corrections: { alcohol: false } };

    expect(resolveDayTags(day).alcohol).toBe(false);
  });
});
