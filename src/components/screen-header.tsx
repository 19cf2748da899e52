import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './theme';

interface ScreenHeaderProps {
  title: string;
  /** A TextButton or an IconButton. */
  headerRight?: ReactNode;
}

/** Configures the native stack header of the enclosing route. */
export function ScreenHeader({ title, headerRight }: ScreenHeaderProps) {
  return (
    <Stack.Screen
      options={{
        title,
        headerRight: headerRight ? () => <View style={styles.item}>{headerRight}</View> : undefined,
      }}
    />
  );
}

// From iOS 26, a glass capsule encloses the item, and a label must not touch its edge.
const styles = StyleSheet.create({ item: { paddingHorizontal: spacing.sm } });
