import { DATED_WEEK_COUNT } from '@/features/alarm/utils/backupNotifications';
import { getInstant } from '@morrow/functions/domain/timeZones';

/** iOS keeps 64. The rest is for the dated backups that the system alarm adds without the app. */
const MAX_NOTIFICATION_COUNT = 64 - DATED_WEEK_COUNT;
const KINDS_BY_PRIORITY = ['alarm', 'trial', 'reminder'];

function hasElapsed({ type, at, date, time }, timeZone) {
  if (type === 'instant') return new Date(at) <= new Date();
  return type === 'date' && getInstant(date, time, timeZone) <= new Date();
}

/**
 * Returns a function that makes the device's pending notifications equal `notificationsByKind`,
 * which maps each kind to its LocalNotifications, most important first. A kind that is undefined
 * has not loaded, and keeps what is pending.
 *
 * @param {import('@/services/push').PushService} push
 */
export function createReconciler(push) {
  // Not stored: Android lists the notifications that a force-stop has removed, so each launch
  // schedules all of them again.
  const signaturesById = new Map();
  let latestRun = Promise.resolve();

  /** Android fixes a trigger's instant when it is scheduled, so `timeZone` is in the signature. */
  async function scheduleIfChanged(notification, pendingIds, timeZone) {
    const { id, trigger } = notification;
    const signature = JSON.stringify([notification, timeZone]);
    const isUnchanged = pendingIds.includes(id) && signaturesById.get(id) === signature;
    if (isUnchanged || hasElapsed(trigger, timeZone)) return;

    await push.scheduleLocal(notification);
    signaturesById.set(id, signature);
  }

  async function applyNotifications({ notificationsByKind, timeZone, signal }) {
    const pendingNotifications = await push.listScheduled();
    if (signal?.aborted) return;

    const listPending = (kind) => pendingNotifications.filter((pending) => pending.kind === kind);
    const expectedNotifications = KINDS_BY_PRIORITY.flatMap(
      (kind) => notificationsByKind[kind] ?? listPending(kind),
    ).slice(0, MAX_NOTIFICATION_COUNT);
    const expectedIds = expectedNotifications.map(({ id }) => id);
    const pendingIds = pendingNotifications.map(({ id }) => id);

    await Promise.all(
      pendingIds.filter((id) => !expectedIds.includes(id)).map((id) => push.cancel(id)),
    );
    await Promise.all(
      expectedNotifications
        .filter(({ kind }) => notificationsByKind[kind])
        .map((notification) => scheduleIfChanged(notification, pendingIds, timeZone)),
    );
  }

  return function reconcileNotifications(request) {
    const runRequest = () => applyNotifications(request);
    latestRun = latestRun.then(runRequest, runRequest);
    return latestRun;
  };
}
