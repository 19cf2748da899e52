import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Text } from './text';
import { spacing } from './theme';

interface FieldMessageProps {
  /** Replaces `hint` and is announced by screen readers. */
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (!error && !hint) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'danger' : 'secondary'}
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { marginTop: 6, paddingHorizontal: spacing.xs } });
