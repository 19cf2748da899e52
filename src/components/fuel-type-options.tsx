import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FUEL_TYPES, type FuelType } from '../domain/vehicle';
import { OptionCard } from './option-card';
import { spacing } from './theme';

const FUEL_ICONS: Record<FuelType, LucideIcon> = {
  e5: Fuel,
  e10: Sprout,
  diesel: Droplet,
  superplus: Sparkles,
};

export interface FuelTypeOptionsProps {
  value: FuelType;
  onChange: (fuelType: FuelType) => void;
}

export function FuelTypeOptions({ value, onChange }: FuelTypeOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('vehicle.fuelType')} style={styles.group}>
      {FUEL_TYPES.map((fuelType) => (
        <OptionCard
          key={fuelType}
          icon={FUEL_ICONS[fuelType]}
          title={t(`common.fuelName.${fuelType}`)}
          subtitle={t(`vehicle.fuelHint.${fuelType}`)}
          isSelected={fuelType === value}
          onPress={() => onChange(fuelType)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
