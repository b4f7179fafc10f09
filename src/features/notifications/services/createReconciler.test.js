import { listBackupNotifications } from '@/features/alarm/utils/backupNotifications';
import { WEEKDAYS } from '@morrow/functions/domain/dates';
import { createReconciler } from './createReconciler';
import { createFakePush } from '../../../../dev/fakes/fakePush';
import { createAlarmState, createClock } from '../../../../test/support/alarmFixtures';

function createReminder(id, fields) {
  const trigger = { type: 'daily', time: '21:30' };
  return { id, kind: 'reminder', title: 'Magnesium', body: '300 mg', trigger, ...fields };
}

/** Each call stands for one launch of the app. */
function launchReconciler(push) {
  const reconcileNotifications = createReconciler(push);
  return (notificationsByKind, options) =>
    reconcileNotifications({ notificationsByKind, timeZone: 'Europe/London', ...options });
}

let push;
let reconcile;

const getPending = () => push.store.getState().notifications;
const countScheduleCalls = () =>
  push.store.getState().calls.filter(({ method }) => method === 'scheduleLocal').length;

beforeEach(() => {
  push = createFakePush();
  reconcile = launchReconciler(push);
});

describe('createReconciler', () => {
  it('keeps all seven alarms within 64 notifications beside ten reminder times a day', async () => {
    const alarm = listBackupNotifications(createAlarmState(), createClock('2027-01-12T01:00'));
    const reminder = WEEKDAYS.flatMap((weekday) =>
      Array.from({ length: 10 }, (_, index) =>
        createReminder(`${weekday}/${index}`, {
          trigger: { type: 'weekly', weekday, time: `1${index}:00` },
        }),
      ),
    );

    await reconcile({ reminder, alarm });

    expect(getPending().length).toBeLessThanOrEqual(64);
    expect(getPending().filter(({ kind }) => kind === 'alarm')).toHaveLength(7);
  });

  it('prefers the trial reminder to calendar reminders', async () => {
    const trialReminder = createReminder('trial', { kind: 'trial' });
    const reminder = Array.from({ length: 70 }, (_, index) => createReminder(`reminder/${index}`));

    await reconcile({ reminder, trial: [trialReminder] });

    expect(getPending()).toContain(trialReminder);
  });

  it('leaves each reminder pending once after a restart', async () => {
    const reminder = [createReminder('first'), createReminder('second')];
    await reconcile({ reminder });

    await launchReconciler(push)({ reminder });

    expect(getPending()).toEqual(reminder);
  });

  it('keeps the notifications of a kind that has not loaded', async () => {
    const reminder = [createReminder('first')];
    await reconcile({ reminder });

    await launchReconciler(push)({ alarm: [], reminder: undefined });

    expect(getPending()).toEqual(reminder);
  });

  it('cancels a notification that is no longer expected', async () => {
    await Promise.all([
      reconcile({ reminder: [createReminder('first')] }),
      reconcile({ reminder: [] }),
    ]);

    expect(getPending()).toEqual([]);
  });

  it('replaces a notification whose text changed', async () => {
    await reconcile({ reminder: [createReminder('first')] });

    await reconcile({ reminder: [createReminder('first', { body: '400 mg' })] });

    expect(getPending()).toMatchObject([{ body: '400 mg' }]);
  });

  it.each([
    ['Europe/London', 1],
    ['Europe/Berlin', 2],
  ])(
    'after a second run in %s has called scheduleLocal %i time(s)',
    async (timeZone, expectedCount) => {
      await reconcile({ reminder: [createReminder('first')] });

      await reconcile({ reminder: [createReminder('first')] }, { timeZone });

      expect(countScheduleCalls()).toBe(expectedCount);
    },
  );

  it('does not schedule a time in the past', async () => {
    const trigger = { type: 'date', date: '2020-01-01', time: '09:00' };

    await reconcile({ reminder: [createReminder('first', { trigger })] });

    expect(getPending()).toEqual([]);
  });

  it('schedules on the next run what the device refused', async () => {
    const reminder = [createReminder('first')];
    jest.spyOn(push, 'scheduleLocal').mockRejectedValueOnce(new Error('Not authorized'));
    await expect(reconcile({ reminder })).rejects.toThrow('Not authorized');

    await reconcile({ reminder });

    expect(getPending()).toEqual(reminder);
  });

  it('schedules nothing once its signal is aborted', async () => {
    const controller = new AbortController();

    const run = reconcile({ reminder: [createReminder('first')] }, { signal: controller.signal });
    controller.abort();
    await run;

    expect(getPending()).toEqual([]);
  });
});
