import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, Skeleton, Typography } from '@/shared/components';
import { spacing } from '@/shared/theme';

function EdgeStatus({ status, refetch }) {
  const { t } = useTranslation();
  switch (status) {
    case 'offline':
      return (
        <Typography preset="caption" isCentered>
          {t('journal.pageOffline')}
        </Typography>
      );
    case 'error':
      return (
        <Notice
          message={t('journal.pageFailed')}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      );
    default:
      return <Skeleton heights={[56]} />;
  }
}

/** Takes the position of the entries beyond `edge` that are not loaded. */
export function ThreadEdge({ edge }) {
  return (
    edge.hasMore && (
      <View style={styles.edge}>
        <EdgeStatus {...edge} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
