import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './theme';

export interface ScreenHeaderProps {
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

const styles = StyleSheet.create({ item: { paddingHorizontal: spacing.md } });
