import { analysisSchema, buildAnalysisMessages } from './analysisPrompt.js';
import { createChatClient } from './chatClient.js';
import { convertAnalysis } from './convertAnalysis.js';
import { buildReplyMessages } from './replyPrompt.js';
import { buildRiskMessages, riskSchema } from './riskPrompt.js';
import { createTranscriber } from './transcription.js';
import { getRequiredVariable } from '../../config.js';

/** @typedef {import('../../coach/loadReplyContext.js').ReplyContext} ReplyContext */
/** @typedef {import('../../memory/analyzeEntry.js').EntryAnalysis} EntryAnalysis */

/**
 * @typedef {object} LanguageModel
 * @property {(context: ReplyContext, signal: AbortSignal) => AsyncIterable<string>} streamReply
 * @property {(input: { entry: object, previousEntries: object[] }) => Promise<{ isCrisis: boolean }>} assessRisk
 * @property {(input: { entry: object, knownFacts: object[] }) => Promise<EntryAnalysis>} analyzeEntry
 * @property {(audio: { bytes: Buffer, contentType: string }) => Promise<string>} transcribeAudio
 */

export function readModelConfig() {
  return {
    baseUrl: getRequiredVariable('MODEL_BASE_URL'),
    apiKey: getRequiredVariable('MODEL_API_KEY'),
    chatModel: getRequiredVariable('MODEL_CHAT_NAME'),
    transcriptionModel: getRequiredVariable('MODEL_TRANSCRIPTION_NAME'),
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
    async analyzeEntry(input) {
      const format = { name: 'analysis', schema: analysisSchema };
      const output = await chatClient.requestJson(buildAnalysisMessages(input), format);
      return convertAnalysis(output, input.entry);
    },
    transcribeAudio: createTranscriber(config),
  };
}
