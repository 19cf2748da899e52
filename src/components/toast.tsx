import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';

import { useBottomPadding } from './screen';
import { Text } from './text';
import { TextButton } from './text-button';
import { createThemedStyles, HeroTheme, radii, spacing, useTheme } from './theme';

const ERROR_TOASTER_ID = 'errors';
const ERROR_DURATION_MS = 6000;
/** sonner-native evicts the oldest toast beyond this count, and each deletion needs its own undo. */
const MAXIMUM_TOAST_COUNT = 100;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastCardProps {
  message: string;
  description?: string;
  action?: ToastAction;
  isError?: boolean;
}

function ErrorIcon() {
  return <CircleAlert size={20} color={useTheme().colors.danger} />;
}

function ToastCard({ message, description, action, isError }: ToastCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <HeroTheme>
        {isError && <ErrorIcon />}
        <View accessible role="alert" style={styles.message}>
          <Text>{message}</Text>
          {description ? (
            <Text variant="caption" tone="secondary" numberOfLines={3}>
              {description}
            </Text>
          ) : null}
        </View>
        {action && <TextButton {...action} />}
      </HeroTheme>
    </View>
  );
}

interface ToastOptions {
  /** A toast with the id of a visible one replaces it. Defaults to the message. */
  id?: string;
  description?: string;
  /** Pressing it also dismisses the toast. */
  action?: ToastAction;
  durationMs?: number;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const { id = message, description, action, durationMs } = options;
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      dismissToast(id);
      action.onPress();
    },
  };
  toast.custom(
    <ToastCard message={message} description={description} action={dismissingAction} />,
    {
      id,
      duration: durationMs,
    },
  );
  AccessibilityInfo.announceForAccessibility(message);
}

/** Appears at the top, where the keyboard cannot cover it and it covers no submit button. */
export function showErrorToast(message: string): void {
  toast.custom(<ToastCard message={message} isError />, {
    id: message,
    toasterId: ERROR_TOASTER_ID,
    duration: ERROR_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(id: string): void {
  toast.dismiss(id);
}

/** Lifts toasts above iOS modals. sonner-native's own overlay confines VoiceOver to the toast. */
function ToastOverlay({ children }: { children: ReactNode }) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );
}

/** `bottomClearance` is the height of the tab bar or footer button that toasts leave uncovered. */
export function ToastHost({ bottomClearance }: { bottomClearance: number }) {
  const bottomPadding = useBottomPadding();
  const sharedProps = { gap: spacing.sm, ToasterOverlayWrapper: ToastOverlay };
  return (
    <>
      <Toaster
        {...sharedProps}
        position="bottom-center"
        offset={bottomPadding + bottomClearance + spacing.sm}
        visibleToasts={MAXIMUM_TOAST_COUNT}
        swipeToDismissDirection="left"
      />
      <Toaster {...sharedProps} id={ERROR_TOASTER_ID} position="top-center" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
