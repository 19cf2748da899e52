import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { IconTile } from './icon-tile';
import { Screen } from './screen';
import { Text } from './text';
import { spacing } from './theme';

interface MessageScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** A whole screen that explains why there is no content and offers one action. */
export function MessageScreen({ icon, title, message, action }: MessageScreenProps) {
  return (
    <Screen footer={<Button {...action} />}>
      <View style={styles.body}>
        <IconTile icon={icon} size={72} />
        <Text role="heading" variant="amount" align="center" style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
