import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/storage/SessionContext';
import { useAlarmState } from './useAlarmState';
import { useOccurrenceActions } from './useOccurrenceActions';

/**
 * Records what happens on the watch and on the system's alarm screen, also while the app was
 * closed. Returns whether the system's stored dismissals have been read.
 */
export function useAlarmEvents() {
  const { push, watch, crashReporter } = useServices();
  const { uid } = useSession();
  const { getState } = useAlarmState();
  const { saveRecord, saveDismissal } = useOccurrenceActions();
  const [isLoaded, setIsLoaded] = useState(false);

  const handleWatchEvent = useEffectEvent(async (event) => {
    if (event.uid !== uid) return true;
    const { id, snoozedUntil } = event.occurrence;
    return saveRecord(id, { session: event.session, snoozedUntil });
  });

  const loadDismissals = useEffectEvent(() =>
    push.systemAlarm
      .listDismissals()
      .then((dismissals) => Promise.all(dismissals.map(saveDismissal)))
      .catch(crashReporter.reportError),
  );

  // On an account's first launch, whatever the system alarm holds is another account's.
  const initializeDismissals = useEffectEvent(() =>
    getState().alarm
      ? loadDismissals()
      : push.systemAlarm.clearState().catch(crashReporter.reportError),
  );

  useEffect(() => watch.addEventListener((event) => handleWatchEvent(event)), [watch]);

  useEffect(() => {
    initializeDismissals().then(() => setIsLoaded(true));
    return push.systemAlarm.addDismissalListener(() => loadDismissals());
  }, [push]);

  return isLoaded;
}
