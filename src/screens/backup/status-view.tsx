import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/icon-tile';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import type { Tint } from '../../components/tint';

interface StatusViewProps {
  screenTitle: string;
  icon: LucideIcon;
  tone?: Tint;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** One step of an import. It replaces the screen's content in place, so it announces itself. */
export function StatusView({
  screenTitle,
  icon,
  tone,
  title,
  message,
  footer,
  children,
}: StatusViewProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen title={screenTitle} footer={footer}>
      <View style={styles.body}>
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={72} />
        </View>
        <Text role="heading" variant="amount" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  icon: { alignItems: 'center', marginBottom: spacing.md },
  details: { marginTop: spacing.lg },
});
