import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../components/divider';
import { createThemedStyles, radii } from '../../components/theme';
import { TripRow } from '../../components/trip-row';
import type { TripItem } from './history-items';
import { SwipeToDelete } from './swipe-to-delete';

interface HistoryRowProps {
  item: TripItem;
  rowProps: ComponentProps<typeof TripRow>;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelect: () => void;
  onDelete: () => void;
}

/** One trip, drawn as a segment of its month's card. */
export function HistoryRow(props: HistoryRowProps) {
  const { item, rowProps, isOpen, onOpenChange, onSelect, onDelete } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = rowProps.isSelected !== undefined;
  const accessibilityActions = [
    { name: 'delete', label: t('common.delete') },
    { name: 'select', label: t('history.selection.select') },
  ];

  return (
    <View
      style={[styles.row, item.isFirstInMonth && styles.first, item.isLastInMonth && styles.last]}
    >
      {!item.isFirstInMonth && <Divider isInset />}
      <SwipeToDelete
        isOpen={isOpen}
        isEnabled={!isSelecting}
        onOpenChange={onOpenChange}
        onDelete={onDelete}
      >
        <TripRow
          {...rowProps}
          accessibilityActions={isSelecting ? [] : accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? onDelete() : onSelect()
          }
        />
      </SwipeToDelete>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
