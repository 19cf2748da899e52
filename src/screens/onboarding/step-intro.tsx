import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { spacing } from '../../components/theme';

export function StepIntro({ title, message }: { title: string; message: string }) {
  return (
    <View aria-live="polite" style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm, paddingVertical: spacing.sm } });
