import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';

const DEFAULT_TIMEOUT_MS = 45_000;
const MAX_REPLY_TOKENS = 2000;

/** `timeoutMs` limits a JSON request as a whole, and the wait for each chunk of a stream. */
export function createChatClient({ baseUrl, apiKey, chatModel, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  // Without a baseURL, the library would send journal text to its vendor's own host.
  if (!baseUrl) throw new TypeError(`baseUrl must be a URL, received ${JSON.stringify(baseUrl)}`);
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 1, logLevel: 'off' });

  return {
    /** Yields the completion's text. Throws if the stream stalls, is cut, or has no text. */
    async *streamText(messages, signal) {
      const idleController = new AbortController();
      const idleTimer = setTimeout(() => idleController.abort(), timeoutMs);
      let finishReason;
      let hasText = false;

      try {
        const stream = await client.chat.completions.create(
          { model: chatModel, messages, max_tokens: MAX_REPLY_TOKENS, stream: true },
          { signal: AbortSignal.any([signal, idleController.signal]) },
        );
        for await (const { choices } of stream) {
          idleTimer.refresh();
          finishReason ??= choices[0]?.finish_reason;
          const text = choices[0]?.delta?.content ?? '';
          hasText ||= text.trim() !== '';
          if (hasText && text) yield text;
        }
      } finally {
        clearTimeout(idleTimer);
      }

      if (!finishReason) throw new Error('Completion stream ended without a finish_reason');
      if (!hasText) throw new Error(`Completion has no text, finish_reason is ${finishReason}`);
    },

    /** Resolves to the completion as a value of the zod `schema`. Throws if it is not one. */
    async requestJson(messages, { name, schema }) {
      const completion = await client.chat.completions.create(
        {
          model: chatModel,
          messages,
          temperature: 0,
          response_format: zodResponseFormat(schema, name),
        },
        { signal: AbortSignal.timeout(timeoutMs) },
      );
      return schema.parse(JSON.parse(completion.choices[0].message.content));
    },
  };
}
