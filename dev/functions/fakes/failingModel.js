async function rejectRequest() {
  throw new Error('Simulated language model failure');
}

/** Returns a LanguageModel whose every call fails. */
export function createFailingModel() {
  return {
    async *streamReply() {
      yield await rejectRequest();
    },
    assessRisk: rejectRequest,
    analyzeEntry: rejectRequest,
    transcribeAudio: rejectRequest,
  };
}
