import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Rider } from '../domain/rider';
import { parseRiderName } from '../domain/rider-name';
import { IconButton } from './icon-button';
import { TextField } from './text-field';
import { spacing } from './theme';

interface RiderNameEntryProps {
  existingRiders: readonly Rider[];
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function RiderNameEntry({ existingRiders, onSubmit, onCancel }: RiderNameEntryProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value: name, error } = parseRiderName(text, existingRiders);

  function submitName() {
    setIsSubmitted(true);
    if (name !== null) {
      onSubmit(name);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('trip.riders.name')}
          value={text}
          error={isSubmitted && error !== null ? t(error) : undefined}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={submitName}
          onBlur={() => text.trim() === '' && onCancel()}
        />
      </View>
      <View style={styles.button}>
        <IconButton
          label={t('trip.riders.add')}
          icon={Check}
          variant="tinted"
          onPress={submitName}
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
