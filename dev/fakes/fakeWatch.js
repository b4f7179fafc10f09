import moment from 'moment';
import { createStore } from 'zustand';

const SNOOZE_MIN = 9;

/** Returns the fields that an event of `type` adds to `session` at the instant `now`. */
function getSessionChanges(type, session, now) {
  if (type === 'bedtime') return {};

  const isEarly = now < session.plannedWake;
  const earlyReason = type === 'stop' ? 'manual' : 'light_sleep';
  return {
    actualWake: session.actualWake ?? now,
    wakeReason: session.wakeReason ?? (isEarly ? earlyReason : 'window_end'),
    ...(type === 'stop' && { end: now }),
  };
}

/** Returns a WatchService. `alarmState` in its store is the last state that the app sent. */
export function createFakeWatch() {
  const store = createStore(() => ({ isPaired: false, maxWindowMin: 28, alarmState: null }));
  const storedEvents = new Set();
  const sessionsByOccurrenceId = new Map();
  let currentListener = null;
  let delivery = Promise.resolve();

  function deliverEvents() {
    delivery = delivery.then(async () => {
      for (const event of storedEvents) {
        if (await currentListener?.(event)) storedEvents.delete(event);
      }
    });
    return delivery;
  }

  /** Stores a WatchEvent, and resolves to it once the app, if it is open, has handled it. */
  async function emitEvent(event) {
    storedEvents.add(event);
    await deliverEvents();
    return event;
  }

  /** Emits the event that a watch would send now for the first occurrence of `alarmState`. */
  function simulateEvent(type) {
    const { alarmState, maxWindowMin } = store.getState();
    const [occurrence] = alarmState.occurrences;
    const now = new Date().toISOString();
    const previousSession = sessionsByOccurrenceId.get(occurrence.id) ?? {
      start: now,
      plannedWake: moment(`${occurrence.date}T${occurrence.time}`).toISOString(),
      windowMin: Math.min(alarmState.windowMin, maxWindowMin),
    };
    const session = { ...previousSession, ...getSessionChanges(type, previousSession, now) };
    sessionsByOccurrenceId.set(occurrence.id, session);

    const snoozedUntil = moment(now).add(SNOOZE_MIN, 'minutes').toISOString();
    return emitEvent({
      type,
      uid: alarmState.uid,
      occurrence: type === 'snooze' ? { ...occurrence, snoozedUntil } : occurrence,
      session,
    });
  }

  return {
    store,
    emitEvent,
    simulateEvent,
    async getStatus() {
      const { isPaired, maxWindowMin } = store.getState();
      return { isPaired, maxWindowMin };
    },
    async sendAlarmState(alarmState) {
      if (!alarmState) storedEvents.clear();
      store.setState({ alarmState });
    },
    addEventListener(listener) {
      currentListener = listener;
      deliverEvents();
      return () => {
        currentListener = null;
      };
    },
  };
}
