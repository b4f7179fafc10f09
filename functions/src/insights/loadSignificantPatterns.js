import { COLLECTIONS } from '../domain/documents.js';

/**
 * @param {string[]} [fields] Limits each pattern to these fields and `pValue`.
 * @returns {Promise<import('../domain/insights.js').Pattern[]>} Strongest evidence first.
 */
export async function loadSignificantPatterns(reader, fields) {
  const patterns = await reader.listDocuments({
    collection: COLLECTIONS.patterns,
    where: [['isSignificant', '==', true]],
    fields: fields && [...fields, 'pValue'],
  });
  return patterns.sort((first, second) => first.pValue - second.pValue);
}
