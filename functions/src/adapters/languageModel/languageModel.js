import { createChatClient } from './chatClient.js';
import { buildReplyMessages } from './replyPrompt.js';
import { buildRiskMessages, riskSchema } from './riskPrompt.js';
import { getRequiredVariable } from '../../config.js';

/** @typedef {import('../../coach/loadReplyContext.js').ReplyContext} ReplyContext */

/**
 * @typedef {object} LanguageModel
 * @property {(context: ReplyContext, signal: AbortSignal) => AsyncIterable<string>} streamReply
 * @property {(context: ReplyContext) => Promise<{ isCrisis: boolean }>} assessRisk
 */

export function readModelConfig() {
  return {
    baseUrl: getRequiredVariable('MODEL_BASE_URL'),
    apiKey: getRequiredVariable('MODEL_API_KEY'),
    chatModel: getRequiredVariable('MODEL_CHAT_NAME'),
  };
}

/**
 * Returns the adapter for an OpenAI-compatible endpoint.
 *
 * @returns {LanguageModel}
 */
export function createLanguageModel(config) {
  const chatClient = createChatClient(config);
  return {
    streamReply: (context, signal) => chatClient.streamText(buildReplyMessages(context), signal),
    assessRisk: (context) =>
      chatClient.requestJson(buildRiskMessages(context), { name: 'risk', schema: riskSchema }),
  };
}
