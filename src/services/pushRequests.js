import {
  AndroidAudioUsage,
  AndroidImportance,
  SchedulableTriggerInputTypes as TriggerType,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { getInstant } from '@morrow/functions/domain/timeZones';

function convertTrigger({ type, at, date, weekday, time }) {
  if (type === 'instant') return { type: TriggerType.DATE, date: new Date(at) };

  const [hour, minute] = time.split(':').map(Number);
  if (type === 'daily') return { type: TriggerType.DAILY, hour, minute };
  if (type === 'weekly') return { type: TriggerType.WEEKLY, weekday: weekday + 1, hour, minute };

  // Only iOS has a dated trigger that follows the wall clock into another time zone.
  const [year, month, day] = date.split('-').map(Number);
  return Platform.OS === 'ios'
    ? { type: TriggerType.CALENDAR, year, month, day, hour, minute }
    : { type: TriggerType.DATE, date: getInstant(date, time, getDeviceTimeZone()) };
}

/** An Android channel's sound cannot change, so each alarm sound has its own channel. */
async function createChannel({ kind, sound }) {
  const channelId = sound ? `${kind}_${sound}` : kind;
  await setNotificationChannelAsync(channelId, {
    name: t(`notifications.channels.${kind}`, {
      soundName: sound && t(`alarm.sound.${sound}.name`),
    }),
    importance: AndroidImportance.HIGH,
    ...(sound && { sound: `${sound}.wav`, audioAttributes: { usage: AndroidAudioUsage.ALARM } }),
  });
  return channelId;
}

/** Converts a LocalNotification to an expo-notifications request, and creates its channel. */
export async function createNotificationRequest(notification) {
  const { id, kind, title, body, sound, trigger } = notification;
  const channelId = Platform.OS === 'android' ? await createChannel(notification) : undefined;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { kind },
      sound: sound ? `${sound}.wav` : true,
      interruptionLevel: kind === 'alarm' ? 'timeSensitive' : 'active',
    },
    trigger: { ...convertTrigger(trigger), channelId },
  };
}
