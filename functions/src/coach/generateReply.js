import { loadReplyContext } from './loadReplyContext.js';
import { recordModelCall } from './modelUsage.js';

const CRISIS_REPLY = {
  isCrisis: true,
  text:
    "I'm really glad you told me. That sounds very painful, and you don't have to carry it alone.\n\n" +
    'Please talk to someone now: a crisis line, or a person you trust. If you might act on these ' +
    'thoughts, call your emergency number.',
};

/**
 * Resolves to the reply's `{ text, isCrisis, context }`, passing coaching text to `sendChunk` as it
 * arrives. The risk assessment runs in parallel, and no text is released before it resolves.
 */
export async function generateReply(dependencies, { user, entry, now, sendChunk }) {
  if (entry.isCrisis) return CRISIS_REPLY;

  const { languageModel } = dependencies;
  const [context] = await Promise.all([
    loadReplyContext(dependencies, { user, entry, now }),
    recordModelCall(dependencies, { uid: user.id, now }),
  ]);
  const abortController = new AbortController();
  const riskAssessment = languageModel.assessRisk(context);

  async function relayReply() {
    let text = '';
    for await (const chunk of languageModel.streamReply(context, abortController.signal)) {
      if ((await riskAssessment).isCrisis) break;
      text += chunk;
      sendChunk(chunk);
    }
    return text;
  }

  // The assessment is awaited first, so that a crisis is answered even if the reply has failed.
  const replyOutcome = Promise.allSettled([relayReply()]);
  try {
    if ((await riskAssessment).isCrisis) return CRISIS_REPLY;

    const [{ status, value: text, reason }] = await replyOutcome;
    if (status === 'rejected') throw reason;
    const factIds = context.facts.map((fact) => fact.id);
    return { text, isCrisis: false, context: { factIds, ...context.dateRange } };
  } finally {
    abortController.abort();
  }
}

/** An edited `entry` keeps its reply, so this resolves to null unless the new text is a crisis. */
export async function reassessReply(dependencies, { user, entry, now }) {
  if (entry.isCrisis) return CRISIS_REPLY;

  await recordModelCall(dependencies, { uid: user.id, now });
  const { isCrisis } = await dependencies.languageModel.assessRisk({ entry, previousEntries: [] });
  return isCrisis ? CRISIS_REPLY : null;
}
