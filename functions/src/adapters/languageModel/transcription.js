import OpenAI, { toFile } from 'openai';
import { MEDIA_FORMATS } from '../../domain/media.js';

const TIMEOUT_MS = 120_000;

/** Returns `transcribeAudio`, which resolves to the text spoken in a recording. */
export function createTranscriber({ baseUrl, apiKey, transcriptionModel }) {
  // `new URL` throws on an empty baseUrl, for which the library would use its vendor's own host.
  const baseURL = new URL(baseUrl).href;
  const client = new OpenAI({ baseURL, apiKey, maxRetries: 1, logLevel: 'off' });

  return async function transcribeAudio({ bytes, contentType }) {
    const fileName = `recording.${MEDIA_FORMATS.voice.extension}`;
    const { text } = await client.audio.transcriptions.create(
      { model: transcriptionModel, file: await toFile(bytes, fileName, { type: contentType }) },
      { signal: AbortSignal.timeout(TIMEOUT_MS) },
    );
    return text.trim();
  };
}
