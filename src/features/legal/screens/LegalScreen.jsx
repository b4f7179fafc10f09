import { useTranslation } from 'react-i18next';
import { Card, NavigationBar, PageHeading, Screen, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';

/** Shows the document in `legal.documents` that has this route's name. */
export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.documents.${route.name}`, { returnObjects: true });

  return (
    <Screen header={<NavigationBar />}>
      <PageHeading title={title} subtitle={summary} />
      {sections.map(({ heading, text }) => (
        <Card key={heading}>
          <Typography role="heading" preset="subheading">
            {heading}
          </Typography>
          <Typography selectable color={colors.textSecondary}>
            {text}
          </Typography>
        </Card>
      ))}
    </Screen>
  );
}
