import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './screen-header';
import { createThemedStyles, spacing } from './theme';

export interface ScreenProps {
  /** The title of the native header. Omit it on a route with `headerShown: false`. */
  title?: string;
  headerRight?: ReactNode;
  /** Pinned below the status bar, on a route without a native header. */
  header?: ReactNode;
  /** Pinned above the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The background, header and top inset that Screen and FormScreen share. */
export function ScreenFrame({ title, headerRight, header, children }: Omit<ScreenProps, 'footer'>) {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, title === undefined && { paddingTop: insets.top }]}>
      {title !== undefined && <ScreenHeader title={title} headerRight={headerRight} />}
      {header}
      {children}
    </View>
  );
}

/** The padding that keeps the last element of a screen clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...frameProps
}: ScreenProps & {
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}) {
  const styles = useScreenStyles();
  const paddingBottom = useBottomPadding();

  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.content, !footer && { paddingBottom }]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </ScreenFrame>
  );
}

export const useScreenStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
