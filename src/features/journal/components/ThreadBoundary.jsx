import { StyleSheet } from 'react-native';
import { QueryBoundary, Skeleton } from '@/shared/components';
import { spacing } from '@/shared/theme';

/** A QueryBoundary that fills the space of a thread. */
export function ThreadBoundary({ query, children }) {
  return (
    <QueryBoundary query={query} skeleton={<Skeleton style={styles.skeleton} />}>
      {children}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, padding: spacing.gutter, overflow: 'hidden' },
});
