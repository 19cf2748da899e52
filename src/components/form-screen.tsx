import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { IconButton } from './icon-button';
import { ScreenFrame, useBottomPadding, useScreenStyles, type ScreenProps } from './screen';
import { createThemedStyles, spacing } from './theme';

/** Room below the caret for the field's padding and its error message. */
const FOCUSED_FIELD_CLEARANCE = 56;

interface FormScreenProps extends ScreenProps {
  /** Pinned above `footer`, at full width also while the keyboard is open. */
  summary?: ReactNode;
  /** For scrolling to an invalid field that cannot take the focus. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A Screen whose focused field and footer stay above the keyboard. */
export function FormScreen(props: FormScreenProps) {
  const { summary, footer, children, scrollRef, ...frameProps } = props;
  const { t } = useTranslation();
  const screenStyles = useScreenStyles();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home bar, so the padding for it slides behind the keyboard.
  const coveredPadding = paddingBottom - spacing.md;
  const hasNativeHeader = frameProps.title !== undefined;

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - coveredPadding + FOCUSED_FIELD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredPadding }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            screenStyles.footer,
            hasNativeHeader && !!footer && styles.raised,
            { paddingBottom },
          ]}
        >
          {summary}
          <View style={styles.buttonRow}>
            <View style={styles.footerContent}>{footer}</View>
            {isKeyboardVisible && (
              // The iOS decimal pad has no key that closes it.
              <IconButton
                label={t('shell.hideKeyboard')}
                icon={KeyboardOff}
                variant="muted"
                size={56}
                onPress={() => KeyboardController.dismiss()}
              />
            )}
          </View>
        </View>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  footerContent: { flex: 1, gap: spacing.sm },
  raised: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
