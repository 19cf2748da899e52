import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { createThemedStyles, MIN_TARGET_SIZE, spacing, useTheme } from './theme';

interface TabScreenProps {
  title: string;
  /** An IconButton or a StatusPill. */
  trailing?: ReactNode;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function TabScreen(props: TabScreenProps) {
  const { title, trailing, refresh, isScrollable = true, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {trailing}
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                tintColor={colors.textSecondary}
                colors={[colors.accent]}
                progressBackgroundColor={colors.surface}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MIN_TARGET_SIZE + 2 * spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xxl },
}));
