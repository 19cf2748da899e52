import Banknote from 'lucide-react-native/icons/banknote';
import Car from 'lucide-react-native/icons/car';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { HeroCard, ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { ChangeCounts } from '../../domain/backup/merge-records';
import { useFormat } from '../../hooks/use-format';
import { IMPORTED_LISTS, type ImportPreview } from '../../services/backup/import-merge';
import { formatPayoutDetails } from './conflict-dialog';

const LIST_ICONS = { trips: Route, riders: Users, payments: Banknote, commuteRules: Repeat };

interface ListChangeRowProps {
  list: (typeof IMPORTED_LISTS)[number];
  counts: ChangeCounts;
}

function ListChangeRow({ list, counts }: ListChangeRowProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const summary = (['newCount', 'conflictCount', 'identicalCount'] as const)
    .filter((key) => counts[key] > 0)
    .map((key) => t(`backup.preview.${key}`, { number: formatCount(counts[key]) }))
    .join(' · ');
  const idleTone = counts.newCount > 0 ? 'accent' : 'neutral';
  return (
    <ListRow
      leading={
        <IconTile icon={LIST_ICONS[list]} tone={counts.conflictCount > 0 ? 'warning' : idleTone} />
      }
      title={t(`backup.preview.${list}`)}
      subtitle={summary}
    />
  );
}

function VehicleRow({ preview: { isRestore, header } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatConsumption } = useFormat();
  const { fuelType, consumptionL100 } = header.vehicle;
  const vehicle = `${t(`common.fuelType.${fuelType}`)}, ${formatConsumption(consumptionL100)}`;
  return (
    <ListRow
      leading={<IconTile icon={Car} tone={isRestore ? 'accent' : 'neutral'} />}
      title={t('backup.preview.vehicle')}
      subtitle={
        isRestore ? t('backup.preview.vehicleTaken', { vehicle }) : t('backup.preview.yoursStay')
      }
    />
  );
}

function PayoutDetailsRow({
  preview: { payoutDetailsChange, header },
}: {
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const details = formatPayoutDetails(header.payoutDetails);
  const tones = { none: 'neutral', new: 'accent', conflict: 'warning' } as const;
  return (
    <ListRow
      leading={<IconTile icon={Landmark} tone={tones[payoutDetailsChange]} />}
      title={t('backup.preview.payoutDetails')}
      subtitle={t(`backup.preview.payoutChange.${payoutDetailsChange}`, { details })}
    />
  );
}

interface PreviewViewProps {
  screenTitle: string;
  preview: ImportPreview;
  isSaving: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PreviewView({
  screenTitle,
  preview,
  isSaving,
  onConfirm,
  onCancel,
}: PreviewViewProps) {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormat();
  const { changes, header, isRestore, hasConflicts } = preview;
  const hasPayoutChange = preview.payoutDetailsChange !== 'none';
  const { newCount } = changes.trips;
  const confirmLabel = t(isRestore ? 'backup.preview.restore' : 'backup.preview.import');
  const filledLists = IMPORTED_LISTS.filter((list) => Object.values(changes[list]).some(Boolean));

  return (
    <Screen
      title={screenTitle}
      footer={
        <>
          <Button
            label={isSaving ? t('backup.preview.saving') : confirmLabel}
            isBusy={isSaving}
            onPress={onConfirm}
          />
          <Button
            label={t('common.cancel')}
            variant="plain"
            isDisabled={isSaving}
            onPress={onCancel}
          />
        </>
      }
    >
      <HeroCard>
        <Text tone="secondary">
          {t('backup.preview.exportedOn', { date: formatDate(header.exportedAtMs, 'date') })}
        </Text>
        <Text role="heading" variant="figure" tone="highlight">
          {newCount === 0
            ? t('backup.preview.noNewTrips')
            : t('backup.preview.newTrips', { count: newCount, number: formatCount(newCount) })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t(hasConflicts ? 'backup.preview.conflictHint' : 'backup.preview.hint')}
        </Text>
      </HeroCard>
      <ListCard>
        {/* Changed bank details come first, where a small screen shows them without scrolling. */}
        {hasPayoutChange && <PayoutDetailsRow preview={preview} />}
        {filledLists.map((list) => (
          <ListChangeRow key={list} list={list} counts={changes[list]} />
        ))}
        {!hasPayoutChange && <PayoutDetailsRow preview={preview} />}
        <VehicleRow preview={preview} />
      </ListCard>
    </Screen>
  );
}
