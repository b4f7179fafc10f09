import { detectSelfHarm } from './detectSelfHarm.js';

/**
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} createdAt
 * @property {string} localDate Fixed on the device at creation.
 * @property {'user' | 'coach'} author
 * @property {'text' | 'voice' | 'photo' | 'checkin'} kind
 * @property {string} text
 * @property {string} coachStyleAtTime
 * @property {'pending' | 'sent' | 'failed'} status `pending` awaits a reply; `failed` is saved,
 *   and its reply failed.
 * @property {string} [failureCode] The ApiError code of a failed reply.
 * @property {boolean} isCrisis The entry suggests self-harm, or replies to one that does.
 * @property {string} [editedAt]
 * @property {string} [replyToId] On a reply: the entry that it answers.
 * @property {{ factIds: string[], startDate: string, endDate: string }} [context] On a reply: the
 *   facts and the range of daily figures that the coach was given.
 */

export const MAX_ENTRY_LENGTH = 4000;

/** An entry has at most one reply, because the reply's id derives from `entryId`. */
export function getReplyId(entryId) {
  return `${entryId}-reply`;
}

/** Returns the document for a new user entry. The app shows it, and the server stores it. */
export function buildUserEntry(fields, coachStyle) {
  return {
    ...fields,
    author: 'user',
    coachStyleAtTime: coachStyle,
    status: 'pending',
    isCrisis: detectSelfHarm(fields.text),
  };
}
