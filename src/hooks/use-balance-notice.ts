import { useTranslation } from 'react-i18next';

import { calculateBalanceChanges } from '../domain/balance-change';
import type { TripInput } from '../domain/trip';
import { useFormat } from './use-format';
import { useQuery } from './use-query';
import { useServices } from './use-services';

/** Without the word joiner U+2060, a line may break between the sign and "€". */
function preventLineBreak(name: string, signedAmount: string): string {
  return `${name}\u00a0${signedAmount.replace('€', '\u2060€')}`;
}

/**
 * Returns a function that names whose balance changes when `tripsAfter` replace `tripsBefore`,
 * such as "Balances change: Anna −€0.72", or gives undefined when nobody's does.
 */
export function useBalanceNotice() {
  const { t } = useTranslation();
  const { formatSignedCents } = useFormat();
  const riders = useQuery(useServices().riders.getRiders);

  return function getBalanceNotice(
    tripsBefore: readonly TripInput[],
    tripsAfter: readonly TripInput[],
  ): string | undefined {
    const changes = calculateBalanceChanges(tripsBefore, tripsAfter);
    const descriptions = riders.flatMap(({ id, name }) =>
      changes
        .filter((change) => change.riderId === id)
        .map(({ amountCents }) => preventLineBreak(name, formatSignedCents(amountCents))),
    );
    return descriptions.length > 0
      ? t('trip.balanceNotice', { changes: descriptions.join(', ') })
      : undefined;
  };
}
