import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/avatar';
import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { calculateBalanceChanges } from '../../domain/balance-change';
import type { Rider, RiderSelection } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';

interface BalanceChangesProps {
  trips: Trip[];
  selection: RiderSelection;
  riders: readonly Rider[];
}

/** What saving `selection` on `trips` would do to each rider's balance. */
export function BalanceChanges({ trips, selection, riders }: BalanceChangesProps) {
  const { t } = useTranslation();
  const { formatSignedCents } = useFormat();
  const changes = calculateBalanceChanges(
    trips,
    trips.map((trip) => ({ ...trip, ...selection })),
  );

  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('review.riders.balanceChanges')} />
      <ListCard>
        {riders.map(({ id, name }) => {
          const change = changes.find(({ riderId }) => riderId === id);
          return (
            change && (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                value={formatSignedCents(change.amountCents)}
              />
            )
          );
        })}
      </ListCard>
    </>
  );
}
