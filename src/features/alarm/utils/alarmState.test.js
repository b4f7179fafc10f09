import fc from 'fast-check';
import { applyAlarm, applyRecord } from './alarmState';
import { getPhase, listOpenOccurrences } from './occurrences';
import {
  createAlarmState,
  createClock,
  DAILY_ALARM,
  dismissFirstOccurrence,
} from '../../../../test/support/alarmFixtures';

const OCCURRENCE_ID = '2027-01-12T07:00';
const BEDTIME_SESSION = {
  start: '2027-01-11T22:30:00.000Z',
  plannedWake: '2027-01-12T07:00:00.000Z',
  windowMin: 28,
};
const WAKE_SESSION = {
  ...BEDTIME_SESSION,
  actualWake: '2027-01-12T06:41:00.000Z',
  wakeReason: 'light_sleep',
};
const STOP_SESSION = { ...WAKE_SESSION, end: '2027-01-12T06:51:00.000Z' };
const WATCH_RECORDS = [
  { session: BEDTIME_SESSION },
  { session: WAKE_SESSION },
  { session: WAKE_SESSION, snoozedUntil: '2027-01-12T06:50:00.000Z' },
  { session: STOP_SESSION },
];

function applyRecords(state, records) {
  return records.reduce((result, record) => applyRecord(result, OCCURRENCE_ID, record), state);
}

function getFirstOccurrence(state, ...clockArguments) {
  return listOpenOccurrences(state, createClock(...clockArguments))[0];
}

describe('listOpenOccurrences', () => {
  it.each([
    ['06:59', 'scheduled'],
    ['07:00', 'ringing'],
    ['07:14', 'ringing'],
    ['07:15', 'timedOut'],
  ])('at %s gives a 07:00 alarm the phase %s', (time, expectedPhase) => {
    const clock = createClock(`2027-01-12T${time}`);

    const [occurrence] = listOpenOccurrences(createAlarmState(), clock);

    expect(getPhase(occurrence, clock.now)).toBe(expectedPhase);
  });

  it('rings an alarm set in London at 07:00 in Berlin', () => {
    const occurrence = getFirstOccurrence(createAlarmState(), '2027-01-12T02:00', 'Europe/Berlin');

    expect(occurrence.ringTime).toEqual(new Date('2027-01-12T07:00+01:00'));
  });

  it("includes today's occurrence when the state is months old", () => {
    const occurrences = listOpenOccurrences(createAlarmState(), createClock('2027-11-12T07:01'));

    expect(occurrences.map(({ id }) => id)).toContain('2027-11-12T07:00');
  });

  it('continues with the following date after a Stop', () => {
    const state = dismissFirstOccurrence(createAlarmState(), '06:45');

    expect(getFirstOccurrence(state, '2027-01-12T06:46').id).toBe('2027-01-13T07:00');
  });

  it('lists one occurrence for an alarm without days', () => {
    const state = createAlarmState({ days: [] });

    expect(listOpenOccurrences(state, createClock('2027-01-11T23:00'))).toHaveLength(1);
  });
});

describe('applyAlarm', () => {
  it('does not ring at once when wakeTime is moved to a minute ago', () => {
    const alarm = { ...DAILY_ALARM, wakeTime: '06:29' };

    const state = applyAlarm(createAlarmState(), alarm, createClock('2027-01-12T06:30'));

    expect(getFirstOccurrence(state, '2027-01-12T06:30').id).toBe('2027-01-13T06:29');
  });

  it('keeps the ringing occurrence when the same schedule loads again', () => {
    const state = applyAlarm(
      createAlarmState(),
      { ...DAILY_ALARM },
      createClock('2027-01-12T07:01'),
    );

    expect(getFirstOccurrence(state, '2027-01-12T07:01').id).toBe(OCCURRENCE_ID);
  });

  it("sets a one-time alarm for tomorrow when today's was stopped early", () => {
    const stoppedState = dismissFirstOccurrence(createAlarmState(), '06:45');

    const state = applyAlarm(
      stoppedState,
      { ...DAILY_ALARM, days: [] },
      createClock('2027-01-12T06:50'),
    );

    expect(getFirstOccurrence(state, '2027-01-12T06:50').id).toBe('2027-01-13T07:00');
  });
});

describe('applyRecord', () => {
  it('gives the same record for any order and repetition of the messages', () => {
    const messages = [...WATCH_RECORDS, ...WATCH_RECORDS];

    fc.assert(
      fc.property(fc.shuffledSubarray(messages, { minLength: messages.length }), (records) => {
        const state = applyRecords({ records: {} }, records);

        expect(state.records[OCCURRENCE_ID]).toEqual({ session: STOP_SESSION });
      }),
    );
  });

  it('returns the same state for messages that arrive again after the Stop', () => {
    const state = applyRecords(createAlarmState(), WATCH_RECORDS);

    expect(applyRecords(state, WATCH_RECORDS)).toBe(state);
  });

  it("takes the watch's wakeReason when the phone recorded the Stop first", () => {
    const stoppedState = dismissFirstOccurrence(createAlarmState(), '06:52');

    const state = applyRecords(stoppedState, WATCH_RECORDS);

    expect(state.records[OCCURRENCE_ID].session).toEqual(STOP_SESSION);
  });

  it('keeps the later of two snoozes', () => {
    const snoozedState = dismissFirstOccurrence(createAlarmState(), '07:09', '07:18');

    const state = dismissFirstOccurrence(snoozedState, '07:00', '07:09');

    expect(state.records[OCCURRENCE_ID].snoozedUntil).toBe('2027-01-12T07:18:00.000Z');
  });

  it('keeps only the latest 90 records', () => {
    const ids = Array.from({ length: 100 }, (_, index) => `occurrence-${index}`);

    const state = ids.reduce((result, id) => applyRecord(result, id, { session: STOP_SESSION }), {
      records: {},
    });

    expect(Object.keys(state.records)).toEqual(ids.slice(10));
  });
});
