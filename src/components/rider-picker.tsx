import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RIDER_COUNT_RANGE } from '../domain/limits';
import {
  getMinimumRiderCount,
  MAXIMUM_NAMED_RIDER_COUNT,
  toggleRider,
  type Rider,
  type RiderSelection,
} from '../domain/rider';
import { Card } from './card';
import { Chip, ChipGroup } from './chip';
import { IconButton } from './icon-button';
import { RiderNameEntry, type RiderNameEntryProps } from './rider-name-entry';
import { Stepper } from './stepper';
import { spacing } from './theme';

export interface RiderPickerProps {
  /** All riders. An archived one is offered only if the initial or current `selection` has them. */
  riders: readonly Rider[];
  selection: RiderSelection;
  onChange: (selection: RiderSelection) => void;
  /** Without it, the picker offers no way to add a name. */
  nameEntry?: Omit<RiderNameEntryProps, 'onClose'>;
  /** 'large' has 60 pt buttons, for use while driving. */
  size?: 'medium' | 'large';
  /** False where only named riders count. */
  hasStepper?: boolean;
}

/** A card with the rider count and a chip for each named rider. */
export function RiderPicker(props: RiderPickerProps) {
  const { riders, selection, onChange, nameEntry, size, hasStepper = true } = props;
  const { t } = useTranslation();
  const { riderCount, riderIds } = selection;
  const [isEnteringName, setIsEnteringName] = useState(false);
  const [initialRiderIds] = useState(riderIds);
  // An open name entry reserves one of the named riders.
  const isFull = riderIds.length + Number(isEnteringName) >= MAXIMUM_NAMED_RIDER_COUNT;
  const canAddName = nameEntry !== undefined && !isEnteringName && !isFull;
  const addNameProps = {
    label: t('trip.riders.addName'),
    icon: UserPlus,
    onPress: () => setIsEnteringName(true),
  };
  const chips = riders
    .filter(({ id, isArchived }) => !isArchived || [...initialRiderIds, ...riderIds].includes(id))
    .map(({ id, name }) => (
      <Chip
        key={id}
        label={name}
        isSelected={riderIds.includes(id)}
        isDisabled={isFull && !riderIds.includes(id)}
        onPress={() => onChange(toggleRider(selection, id))}
      />
    ));

  return (
    <Card gap={spacing.md}>
      {hasStepper && (
        <Stepper
          label={t('trip.riders.label')}
          caption={t('trip.riders.includingYou')}
          value={riderCount}
          minimum={getMinimumRiderCount(riderIds)}
          maximum={RIDER_COUNT_RANGE.maximum}
          size={size}
          onChange={(count) => onChange({ riderCount: count, riderIds })}
        />
      )}
      {chips.length > 0 && (
        <ChipGroup>
          {chips.slice(0, -1)}
          {/* The button wraps together with the last chip, so it is never alone on a line. */}
          <View style={styles.lastChipGroup}>
            <View style={styles.lastChip}>{chips.at(-1)}</View>
            {canAddName && <IconButton {...addNameProps} variant="muted" />}
          </View>
        </ChipGroup>
      )}
      {chips.length === 0 && canAddName && (
        <ChipGroup>
          <Chip {...addNameProps} />
        </ChipGroup>
      )}
      {isEnteringName && nameEntry && (
        <RiderNameEntry {...nameEntry} onClose={() => setIsEnteringName(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lastChipGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  lastChip: { flexShrink: 1 },
});
