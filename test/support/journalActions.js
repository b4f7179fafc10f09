import { enterText, pressControl } from './setUpApp';

/** Matches the end of the scripted model's reply in the default coach style. */
export const SCRIPTED_REPLY = /What would make tonight a little gentler\?/;

export async function sendTextEntry(text) {
  await enterText('Journal entry', text);
  await pressControl('Send');
}
