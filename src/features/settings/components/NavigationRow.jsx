import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';

/** A row that opens `screenName`. Its texts are `<textKey>.title` and `<textKey>.subtitle`. */
export function NavigationRow({ textKey, screenName, params, icon, color }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={icon}
      color={color}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.subtitle`, '')}
      onPress={() => navigation.navigate(screenName, params)}
    />
  );
}
