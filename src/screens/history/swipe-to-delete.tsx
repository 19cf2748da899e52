import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '../../components/theme';
import { Touchable } from '../../components/touchable';

/** An open row hides its icon and keeps a margin before its title. */
const ACTION_WIDTH = 56;

interface DeleteActionProps {
  translation: SharedValue<number>;
  isOpen: boolean;
  onPress: () => void;
}

function DeleteAction({ translation, isOpen, onPress }: DeleteActionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // Behind a closed row, the red would show in the antialiasing of the card's corners.
  const visibility = useAnimatedStyle(() => ({ opacity: translation.get() < 0 ? 1 : 0 }));

  return (
    <Animated.View style={visibility}>
      <Touchable
        label={t('common.delete')}
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        onPress={onPress}
        style={styles.action}
      >
        <Trash size={22} color={colors.onDanger} />
      </Touchable>
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  /** The list decides which row is open, so a row that it recycles for another item closes. */
  isOpen: boolean;
  isEnabled: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete(props: SwipeToDeleteProps) {
  const { isOpen, isEnabled, onOpenChange, onDelete, children } = props;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  function deleteItem() {
    // Without an animation: the list may reuse this row for the next item at once.
    swipeableRef.current?.reset();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableWillOpen={() => onOpenChange(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
      renderRightActions={(_progress, translation) => (
        <DeleteAction translation={translation} isOpen={isOpen} onPress={deleteItem} />
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
