import moment from 'moment';

/** Returns a SystemAlarm that keeps its state in the fake PushService's `store`. */
export function createFakeSystemAlarm(store) {
  async function dismissOccurrence(id, snoozedUntil) {
    const { alarmDismissals } = store.getState();
    const isStopped = alarmDismissals[id] && !alarmDismissals[id].snoozedUntil;
    if (isStopped) return;

    const dismissal = { id, snoozedUntil, dismissedAt: new Date().toISOString() };
    store.setState({ alarmDismissals: { ...alarmDismissals, [id]: dismissal } });
  }

  return {
    dismissOccurrence,
    getPermission: async () => store.getState().alarmPermission,
    requestPermission: async () => store.setState({ alarmPermission: 'granted' }),
    setSchedule: async (alarmSchedule) => store.setState({ alarmSchedule }),
    isSounding: async () => false,
    listDismissals: async () => Object.values(store.getState().alarmDismissals),
    clearState: async () => store.setState({ alarmSchedule: null, alarmDismissals: {} }),

    addDismissalListener: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.alarmDismissals !== previousState.alarmDismissals) listener();
      }),

    /** Makes an enabled alarm ring, through an unused occurrence whose snooze ends now. */
    ringNow() {
      const minute = moment();
      const formatId = () => minute.format('YYYY-MM-DDTHH:mm');
      while (formatId() in store.getState().alarmDismissals) minute.subtract(1, 'minute');
      return dismissOccurrence(formatId(), new Date().toISOString());
    },
  };
}
