import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { MIN_TARGET_SIZE, spacing } from '../../components/theme';

const STEP_NUMBERS = [1, 2, 3] as const;

export function StepHeader({ stepNumber }: { stepNumber: (typeof STEP_NUMBERS)[number] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {stepNumber > 1 && (
        <View style={styles.backButton}>
          <IconButton label={t('onboarding.back')} icon={ChevronLeft} onPress={router.back} />
        </View>
      )}
      {STEP_NUMBERS.map((segmentNumber) => (
        <View key={segmentNumber} style={styles.segment}>
          <ProgressBar fraction={segmentNumber <= stepNumber ? 1 : 0} label={null} />
        </View>
      ))}
      <Text variant="caption" tone="secondary" isTabular>
        {t('onboarding.progress', { stepNumber, stepCount: STEP_NUMBERS.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE + spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  // Aligns the icon, rather than its target, with the screen margin.
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  segment: { flex: 1 },
});
