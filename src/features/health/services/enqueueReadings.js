import { t } from 'i18next';
import { buildSample, buildSampleChanges } from '@morrow/functions/domain/healthSamples';

const ROUTE_NAME = 'syncHealth';

function getReadingKey({ type, date, timeZone }) {
  return `${type}/${date}/${timeZone}`;
}

/** Omits the `readings` that unsent writes already hold, so that the queue stays small offline. */
function omitQueuedReadings(readings, writes) {
  const queuedValues = new Map(
    writes
      .filter(({ call, rejectionCode }) => call?.name === ROUTE_NAME && !rejectionCode)
      .flatMap(({ call }) => call.body.readings)
      .map((reading) => [getReadingKey(reading), reading.value]),
  );
  return readings.filter((reading) => queuedValues.get(getReadingKey(reading)) !== reading.value);
}

/** Queues a `syncHealth` request, so that its values show at once, also offline. */
export async function enqueueReadings(writeQueue, body) {
  const readings = omitQueuedReadings(body.readings, writeQueue.store.getState().writes);
  if (readings.length === 0) return;

  await writeQueue.enqueueWrite({
    call: { name: ROUTE_NAME, body: { ...body, readings } },
    changes: buildSampleChanges(readings, (reading) => buildSample(reading, body.deviceId)),
    summary: t('health.title'),
  });
}
