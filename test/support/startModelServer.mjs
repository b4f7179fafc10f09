import express from 'express';
import { createLanguageModel } from '@morrow/functions/adapters/languageModel/languageModel';
import { startHttpServer } from './startHttpServer.mjs';

export function writeCompletionChunk(response, content, finishReason = null) {
  if (!response.headersSent) response.type('text/event-stream');
  const chunk = { choices: [{ index: 0, delta: { content }, finish_reason: finishReason }] };
  response.write(`data: ${JSON.stringify(chunk)}\n\n`);
}

export function sendCompletion(response, content) {
  response.json({
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  });
}

export const EMPTY_ANALYSIS = { facts: [], tags: [], calendarItems: [], goals: [] };

const DEFAULT_OUTPUTS = { risk: { isCrisis: false }, analysis: EMPTY_ANALYSIS };

export function sendDefaultResponse({ body }, response) {
  if (!body.stream) {
    sendCompletion(
      response,
      JSON.stringify(DEFAULT_OUTPUTS[body.response_format.json_schema.name]),
    );
    return;
  }
  writeCompletionChunk(response, 'Mock ');
  writeCompletionChunk(response, 'reply.', 'stop');
  response.end('data: [DONE]\n\n');
}

/** Starts a mock OpenAI-compatible server, and returns the production adapter connected to it. */
export async function startModelServer({ handleRequest = sendDefaultResponse, timeoutMs } = {}) {
  const requestBodies = [];
  const { url, stopServer } = await startHttpServer(
    express().use(express.json({ limit: '32mb' }), (request, response) => {
      requestBodies.push(request.body);
      handleRequest(request, response);
    }),
  );
  const languageModel = createLanguageModel({
    baseUrl: url,
    apiKey: 'test-key',
    chatModel: 'test-chat-model',
    transcriptionModel: 'test-transcription-model',
    timeoutMs,
  });
  return { languageModel, requestBodies, stopServer };
}
