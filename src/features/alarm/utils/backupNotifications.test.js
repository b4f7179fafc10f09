import { listBackupNotifications } from './backupNotifications';
import {
  createAlarmState,
  createClock,
  dismissFirstOccurrence,
} from '../../../../test/support/alarmFixtures';

function listTriggers(state, time, type) {
  return listBackupNotifications(state, createClock(`2027-01-12T${time}`))
    .map(({ trigger }) => trigger)
    .filter((trigger) => trigger.type === (type ?? trigger.type));
}

describe('listBackupNotifications', () => {
  it('repeats weekly at wakeTime on each selected weekday', () => {
    expect(listTriggers(createAlarmState({ days: [0, 3] }), '01:00')).toEqual([
      { type: 'weekly', weekday: 0, time: '07:00' },
      { type: 'weekly', weekday: 3, time: '07:00' },
    ]);
  });

  it('is empty when the alarm is off', () => {
    expect(listTriggers(createAlarmState({ enabled: false }), '01:00')).toEqual([]);
  });

  it('has one dated trigger for an alarm without days', () => {
    expect(listTriggers(createAlarmState({ days: [] }), '01:00')).toEqual([
      { type: 'date', date: '2027-01-12', time: '07:00' },
    ]);
  });

  it('drops only the weekly trigger of an occurrence that was stopped early', () => {
    const state = dismissFirstOccurrence(createAlarmState(), '06:45');

    const weekdays = listTriggers(state, '06:46', 'weekly').map(({ weekday }) => weekday);

    expect(weekdays).toEqual([0, 1, 3, 4, 5, 6]);
  });

  it('covers the eight following weeks of that weekday with dated triggers', () => {
    const state = dismissFirstOccurrence(createAlarmState(), '06:45');

    const dates = listTriggers(state, '06:46', 'date').map(({ date }) => date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([8, '2027-01-19', '2027-03-09']);
  });

  it('returns to weekly triggers once the stopped occurrence has passed', () => {
    const state = dismissFirstOccurrence(createAlarmState(), '06:45');

    expect(listTriggers(state, '07:01')).toEqual(listTriggers(createAlarmState(), '01:00'));
  });

  it('adds a trigger at the end of a snooze', () => {
    const state = dismissFirstOccurrence(createAlarmState(), '07:00', '07:09');

    expect(listTriggers(state, '07:01', 'instant')).toEqual([
      { type: 'instant', at: '2027-01-12T07:09:00.000Z' },
    ]);
  });
});
