import { COLLECTIONS } from '../domain/documents.js';

/** @returns {Promise<import('../domain/insights.js').Pattern[]>} Strongest evidence first. */
export async function loadSignificantPatterns(reader) {
  const patterns = await reader.listDocuments({
    collection: COLLECTIONS.patterns,
    where: [['isSignificant', '==', true]],
  });
  return patterns.sort((first, second) => first.pValue - second.pValue);
}
