export const SCRIPTED_TRANSCRIPT =
  'Went for a long walk at lunch and felt much clearer afterwards. Skipped the afternoon coffee.';

/** Resolves to the same text for every recording. */
export async function transcribeScriptedAudio() {
  return SCRIPTED_TRANSCRIPT;
}
