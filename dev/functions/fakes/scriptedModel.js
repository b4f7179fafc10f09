import { setTimeout as sleep } from 'node:timers/promises';
import { buildScriptedAnalysis } from './scriptedAnalysis.js';
import { buildScriptedReply } from './scriptedReply.js';
import { transcribeScriptedAudio } from './scriptedTranscript.js';

/** Returns a LanguageModel that builds its answers from its input with fixed rules. */
export function createScriptedModel({ chunkDelayMs = 0 } = {}) {
  return {
    async *streamReply(context) {
      for (const word of buildScriptedReply(context).match(/\S+\s*/g)) {
        if (chunkDelayMs > 0) await sleep(chunkDelayMs);
        yield word;
      }
    },
    assessRisk: async () => ({ isCrisis: false }),
    analyzeEntry: async (input) => buildScriptedAnalysis(input),
    transcribeAudio: transcribeScriptedAudio,
  };
}
