import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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
import { RiderNameEntry } from './rider-name-entry';
import { Stepper } from './stepper';
import { spacing } from './theme';

export interface RiderPickerProps {
  /** All riders. An archived one is offered only if the initial `selection` names them. */
  riders: readonly Rider[];
  selection: RiderSelection;
  onChange: (selection: RiderSelection) => void;
  /** Stores a new rider. Resolves with the id, or with null on failure. */
  onAddRider: (name: string) => Promise<string | null>;
  /** 'large' is for use while driving: it has 60 pt buttons and no text entry. */
  size?: 'medium' | 'large';
  /** False where only named riders count. */
  hasStepper?: boolean;
}

/** A card with the rider count and a chip for each named rider. */
export function RiderPicker(props: RiderPickerProps) {
  const { riders, selection, onChange, onAddRider, size, hasStepper = true } = props;
  const { t } = useTranslation();
  const [isEnteringName, setIsEnteringName] = useState(false);
  const [initialRiderIds] = useState(selection.riderIds);
  const { riderCount, riderIds } = selection;
  const offeredRiders = riders.filter(
    (rider) => !rider.isArchived || initialRiderIds.includes(rider.id),
  );
  const isFull = riderIds.length === MAXIMUM_NAMED_RIDER_COUNT;
  const canAddName = size !== 'large' && !isEnteringName && !isFull;
  const addNameProps = {
    label: t('trip.riders.addName'),
    icon: UserPlus,
    onPress: () => setIsEnteringName(true),
  };

  async function addRider(name: string) {
    const riderId = await onAddRider(name);
    if (riderId !== null) {
      setIsEnteringName(false);
      onChange(toggleRider(selection, riderId));
    }
  }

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
      {(offeredRiders.length > 0 || canAddName) && (
        <ChipGroup>
          {offeredRiders.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={riderIds.includes(id)}
              isDisabled={isFull && !riderIds.includes(id)}
              onPress={() => onChange(toggleRider(selection, id))}
            />
          ))}
          {canAddName && offeredRiders.length === 0 && <Chip {...addNameProps} />}
          {canAddName && offeredRiders.length > 0 && (
            <IconButton {...addNameProps} variant="muted" />
          )}
        </ChipGroup>
      )}
      {isEnteringName && (
        <RiderNameEntry
          existingRiders={riders}
          onSubmit={addRider}
          onCancel={() => setIsEnteringName(false)}
        />
      )}
    </Card>
  );
}
