import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { IconTile } from './icon-tile';
import { Screen } from './screen';
import { Text } from './text';
import { spacing } from './theme';
import type { Tint } from './tint';

export interface CenteredMessageProps {
  icon: LucideIcon;
  tone?: Tint;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Fills the content area of a Screen. */
export function CenteredMessage({ icon, tone, title, message, children }: CenteredMessageProps) {
  return (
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
  );
}

interface MessageScreenProps extends CenteredMessageProps {
  action: { label: string; onPress: () => void };
}

/** A whole screen that explains why there is no content and offers one action. */
export function MessageScreen({ action, ...messageProps }: MessageScreenProps) {
  return (
    <Screen footer={<Button {...action} />}>
      <CenteredMessage {...messageProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  icon: { alignItems: 'center', marginBottom: spacing.md },
  details: { marginTop: spacing.lg },
});
