import { ScrollView, StyleSheet } from 'react-native';
import { QueryBoundary, Skeleton } from '@/shared/components';
import { spacing } from '@/shared/theme';

/** A QueryBoundary that fills the space of a thread, and scrolls if it does not fit. */
export function ThreadBoundary({ query, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryBoundary query={query} skeleton={<Skeleton style={styles.skeleton} />}>
        {children}
      </QueryBoundary>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { padding: spacing.gutter },
});
