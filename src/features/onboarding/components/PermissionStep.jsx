import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, PageHeading, Screen, showToast } from '@/shared/components';

/** Explains a system permission and requests it. The step completes whatever the answer is. */
export function PermissionStep({ header, textSection, benefits, requestPermission, onComplete }) {
  const { t } = useTranslation();
  const getText = (key) => t(`onboarding.${textSection}.${key}`);
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestPermission(),
    onError: () => showToast(t('onboarding.permissionFailed')),
    onSettled: onComplete,
  });

  const footer = (
    <>
      <Button label={getText('allow')} isLoading={isPending} onPress={mutate} />
      <Button
        variant="plain"
        label={t('common.notNow')}
        isDisabled={isPending}
        onPress={onComplete}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PageHeading title={getText('title')} subtitle={getText('subtitle')} />
      {benefits.map(({ name, icon, color }) => (
        <Card key={name} tint={color}>
          <ListRow
            isFlush
            icon={icon}
            color={color}
            title={getText(`benefits.${name}.title`)}
            subtitle={getText(`benefits.${name}.subtitle`)}
          />
        </Card>
      ))}
    </Screen>
  );
}
