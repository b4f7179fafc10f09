import { useKeepAwake } from 'expo-keep-awake';
import BookOpen from 'lucide-react-native/icons/book-open';
import Database from 'lucide-react-native/icons/database';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  NavigationBar,
  Notice,
  PageHeading,
  ProgressBar,
  Screen,
  Typography,
} from '@/shared/components';
import { colors } from '@/shared/theme';
import { useExport } from '../hooks/useExport';

const CONTENT_ROWS = [
  { name: 'journal', icon: BookOpen, color: colors.mood },
  { name: 'records', icon: Database, color: colors.hrv },
  { name: 'media', icon: Images, color: colors.energy },
];

function ExportProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const label =
    progress === 0
      ? t('settings.export.collecting')
      : t('settings.export.packing', { percent: Math.round(progress * 100) });
  useKeepAwake();

  return (
    <>
      <Card>
        <Typography preset="control">{label}</Typography>
        <ProgressBar progress={progress} color={colors.accent} label={label} />
      </Card>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const { status, progress, fileNames, startExport, cancelExport, shareFile } = useExport();

  const footersByStatus = {
    idle: <Button label={t('settings.export.start')} onPress={startExport} />,
    pending: <ExportProgress progress={progress} onCancel={cancelExport} />,
    error: (
      <>
        <Notice color={colors.danger} message={t('settings.export.failed')} />
        <Button label={t('common.retry')} onPress={startExport} />
      </>
    ),
  };
  const subtitle = fileNames
    ? t('settings.export.ready', { count: fileNames.length })
    : t('settings.export.subtitle');

  return (
    <Screen header={<NavigationBar />} footer={footersByStatus[status]}>
      <PageHeading title={t('settings.export.title')} subtitle={subtitle} />
      {fileNames?.map((fileName, index) => (
        <Card key={fileName} tint={colors.success} onPress={() => shareFile(fileName)}>
          <ListRow
            isFlush
            isIconFilled
            icon={Share}
            color={colors.success}
            title={t(
              fileNames.length === 1 ? 'settings.export.share' : 'settings.export.sharePart',
              { partNumber: index + 1 },
            )}
            subtitle={fileName}
          />
        </Card>
      ))}
      <ListGroup>
        {CONTENT_ROWS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`settings.export.contents.${name}.title`)}
            subtitle={t(`settings.export.contents.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
