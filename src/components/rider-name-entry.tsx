import Check from 'lucide-react-native/icons/check';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { TextField, type TextFieldHandle } from './text-field';
import { spacing } from './theme';

export interface RiderNameEntryProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  /** Resolves with whether the name was accepted. */
  onConfirm: () => Promise<boolean>;
  onClose: () => void;
  ref: Ref<TextFieldHandle>;
}

export function RiderNameEntry({ onBlur, onConfirm, onClose, ...fieldProps }: RiderNameEntryProps) {
  const { t } = useTranslation();

  async function confirmName() {
    if (await onConfirm()) {
      onClose();
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          {...fieldProps}
          label={t('trip.riders.name')}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={confirmName}
          onBlur={fieldProps.value.trim() === '' ? onClose : onBlur}
        />
      </View>
      <View style={styles.button}>
        <IconButton
          label={t('trip.riders.add')}
          icon={Check}
          variant="tinted"
          onPress={confirmName}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  button: { paddingTop: spacing.md },
});
