import { decodeMedia } from './decodeMedia.js';
import { recordModelCall } from '../coach/modelUsage.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { TEXT_LIMITS } from '../domain/entries.js';
import { describeError } from '../logging/describeError.js';

/** Responds with the `transcript` of a recording. Nothing is stored until the entry is posted. */
export async function transcribeVoice(dependencies, { uid, body, now }) {
  const audio = decodeMedia('voice', body.fileBase64);
  await recordModelCall(dependencies, { uid, now });

  try {
    const transcript = await dependencies.languageModel.transcribeAudio(audio);
    // Only a model that repeats itself exceeds this length in five minutes.
    return { transcript: transcript.slice(0, TEXT_LIMITS.voice.maxLength) };
  } catch (error) {
    dependencies.logger.warn('Transcription failed', describeError(error));
    throw new ApiError(HTTP_STATUS.serviceUnavailable, 'model_unavailable', 'Transcription failed');
  }
}
