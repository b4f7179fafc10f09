import { detectSelfHarm } from './detectSelfHarm.js';
import { COLLECTIONS } from './documents.js';
import { getMediaPath, MEDIA_FORMATS } from './media.js';

/**
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} createdAt
 * @property {string} localDate Fixed on the device at creation.
 * @property {'user' | 'coach'} author
 * @property {'text' | 'voice' | 'photo' | 'checkin'} kind
 * @property {string} text The typed text, a photo's caption, or a transcript as the user sent it.
 * @property {string} coachStyleAtTime
 * @property {'pending' | 'sent' | 'failed'} status `pending` awaits a reply; `failed` is saved,
 *   and its reply failed.
 * @property {string} [failureCode] The ApiError code of a failed reply.
 * @property {boolean} isCrisis The entry suggests self-harm, or replies to one that does.
 * @property {string} [editedAt]
 * @property {string[]} [searchTerms] Written by the server; see searchTerms.js.
 * @property {string} [photoUrl] A mediaPath, which the `getMedia` route serves to the owner.
 * @property {number} [aspectRatio] The photo's width divided by its height.
 * @property {string} [audioUrl] A mediaPath.
 * @property {number} [durationMs]
 * @property {number[]} [waveform] The recording's levels, from 0 to 1.
 * @property {string} [transcript] The model's transcript, before any correction.
 * @property {object} [checkIn] The values of a check-in.
 * @property {string} [replyToId] On a reply: the entry that it answers.
 * @property {{ factIds: string[], startDate: string, endDate: string }} [context] On a reply: the
 *   facts and the range of daily figures that the coach was given.
 */

export const MAX_ENTRY_LENGTH = 4000;

/** The length of the trimmed `text` by kind. Five minutes of speech can exceed MAX_ENTRY_LENGTH. */
export const TEXT_LIMITS = {
  text: { minLength: 1, maxLength: MAX_ENTRY_LENGTH },
  photo: { minLength: 0, maxLength: MAX_ENTRY_LENGTH },
  voice: { minLength: 1, maxLength: 2 * MAX_ENTRY_LENGTH },
};

export function hasValidText({ kind, text }) {
  const { length } = text.trim();
  return length >= TEXT_LIMITS[kind].minLength && length <= TEXT_LIMITS[kind].maxLength;
}

/** An entry has at most one reply, because the reply's id derives from `entryId`. */
export function getReplyId(entryId) {
  return `${entryId}-reply`;
}

/** Returns the document for a new user entry. The app shows it, and the server stores it. */
export function buildUserEntry(fields, coachStyle) {
  const mediaFormat = MEDIA_FORMATS[fields.kind];
  return {
    ...fields,
    ...(mediaFormat && { [mediaFormat.field]: getMediaPath(fields) }),
    author: 'user',
    coachStyleAtTime: coachStyle,
    status: 'pending',
    isCrisis: detectSelfHarm(fields.text),
  };
}

/** Returns the patch for an edit. It is `pending`, so the model assesses its risk like new text. */
export function buildEditPatch({ text, editedAt }) {
  return { text, editedAt, status: 'pending', failureCode: null, isCrisis: detectSelfHarm(text) };
}

export function buildEntryDeletionChanges({ id, includesReply }) {
  const ids = includesReply ? [id, getReplyId(id)] : [id];
  return ids.map((entryId) => ({ collection: COLLECTIONS.entries, id: entryId, patch: null }));
}
