import uuid from 'react-native-uuid';
import { getDeviceDate } from './device';

/** Returns the fields that the device fixes when an entry is created. */
export function createEntryIdentity() {
  const now = new Date();
  return { id: uuid.v4(), createdAt: now.toISOString(), localDate: getDeviceDate(now) };
}
