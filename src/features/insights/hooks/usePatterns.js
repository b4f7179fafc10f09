import { useDocuments } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns every pattern, strongest evidence first. */
export function usePatterns() {
  const { documents, ...loadState } = useDocuments({
    collection: COLLECTIONS.patterns,
    orderBy: ['pValue', 'asc'],
  });
  return { patterns: documents, ...loadState };
}
