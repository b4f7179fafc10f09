import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Touchable } from '@/shared/components';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { formatItemDetails } from '../utils/itemFormats';
import { ITEM_STYLES } from '../utils/itemStyles';

/** @param {{ dayItem: import('../utils/listDayItems').DayItem }} props */
export function DayItemRow({ dayItem, isFuture, onPress, onToggle }) {
  const { t } = useTranslation();
  const { item, isDone, assignment } = dayItem;
  const { icon, color } = ITEM_STYLES[item.kind];
  const CheckIcon = isDone ? CircleCheck : Circle;
  const subtitleLines = [formatItemDetails(item)];
  if (assignment !== undefined) subtitleLines.push(t(`calendar.assignments.${assignment}`));

  return (
    <View style={styles.row}>
      <View style={containerPresets.fill}>
        <ListRow
          icon={icon}
          color={assignment === false ? colors.textSubtle : color}
          title={item.name}
          subtitle={subtitleLines.join('\n')}
          trailing={false}
          onPress={onPress}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-label={t('calendar.checkLabel', { name: item.name })}
        aria-checked={isDone}
        haptic={isDone ? 'selection' : 'success'}
        isDisabled={isFuture}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckIcon size={30} color={isDone ? color : colors.textSubtle} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.md },
  checkbox: { ...containerPresets.centered, width: sizes.button },
});
