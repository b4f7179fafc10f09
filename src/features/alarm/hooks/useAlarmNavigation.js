import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { useAlarmState } from './useAlarmState';
import { useOccurrences } from './useOccurrences';

/** A Stop that is older than this when the app opens no longer leads to a check-in. */
const CHECK_IN_TIMEOUT_HOURS = 5;

/** Shows the ringing screen until the occurrence is stopped on any device, then the check-in. */
export function useAlarmNavigation(accessState) {
  const navigation = useNavigation();
  const { state, getState, saveState } = useAlarmState();
  const { phase } = useOccurrences();
  const isActive = phase === 'ringing' || phase === 'snoozed';
  const isCheckInDue = Boolean(state.checkInDueAt && state.alarm) && !isActive;

  const offerCheckIn = useEffectEvent(() => {
    const { checkInDueAt, ...otherState } = getState();
    saveState(otherState);
    const isRecent = moment().diff(checkInDueAt, 'hours') < CHECK_IN_TIMEOUT_HOURS;
    if (isRecent && accessState === 'unlocked') {
      navigation.navigate(state.alarm.morningCheckin ? 'MorningCheckIn' : 'DailyCheckIn');
    }
  });

  // A change of `accessState` resets the stack, so the screen is opened again.
  useEffect(() => {
    if (isActive) navigation.navigate('AlarmRinging', undefined, { pop: true });
    else if (navigation.getCurrentRoute().name === 'AlarmRinging') navigation.goBack();
  }, [navigation, isActive, phase, accessState]);

  useEffect(() => {
    if (isCheckInDue) offerCheckIn();
  }, [isCheckInDue]);
}
