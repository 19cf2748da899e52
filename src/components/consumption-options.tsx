import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Leaf from 'lucide-react-native/icons/leaf';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CONSUMPTION_PRESETS,
  PRESET_CONSUMPTION_L100,
  type ConsumptionPreset,
} from '../domain/vehicle';
import { OptionCard } from './option-card';
import { TextField } from './text-field';
import { spacing } from './theme';

const PRESET_ICONS: Record<ConsumptionPreset, LucideIcon> = {
  economy: Leaf,
  normal: Car,
  high: Truck,
  custom: SlidersHorizontal,
};

export interface ConsumptionOptionsProps {
  preset: ConsumptionPreset;
  onPresetChange: (preset: ConsumptionPreset) => void;
  formatDecimal: (value: number, decimalCount: number) => string;
  /** Shown while `preset` is 'custom'. */
  customField: Omit<ComponentProps<typeof TextField>, 'label'>;
}

export function ConsumptionOptions(props: ConsumptionOptionsProps) {
  const { preset: selectedPreset, onPresetChange, formatDecimal, customField } = props;
  const { t } = useTranslation();
  const unit = t('common.consumptionUnit');

  return (
    <>
      <View role="radiogroup" aria-label={t('vehicle.consumption')} style={styles.group}>
        {CONSUMPTION_PRESETS.map((preset) => (
          <OptionCard
            key={preset}
            icon={PRESET_ICONS[preset]}
            title={t(`vehicle.preset.${preset}`)}
            subtitle={t(`vehicle.presetHint.${preset}`)}
            {...(preset !== 'custom' && {
              value: formatDecimal(PRESET_CONSUMPTION_L100[preset], 1),
              unit,
            })}
            isSelected={preset === selectedPreset}
            onPress={() => onPresetChange(preset)}
          />
        ))}
      </View>
      {selectedPreset === 'custom' && (
        <TextField
          {...customField}
          label={t('vehicle.customLabel')}
          unit={unit}
          isDecimal
          autoFocus={customField.value === ''}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
