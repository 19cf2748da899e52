import { calculateBalanceCents, type Balance } from '../domain/balance';
import type { Rider } from '../domain/rider';
import type { Storage } from '../storage/create-storage';

export type BalanceService = ReturnType<typeof createBalanceService>;

export function createBalanceService({ riders, balances }: Storage) {
  function loadBalance(rider: Rider): Balance {
    const { sharesEuros, paidCents, ...counts } = balances.getTotals(rider.id);
    const balanceCents = calculateBalanceCents({ sharesEuros, paidCents });
    return { riderId: rider.id, rider, balanceCents, ...counts };
  }

  return {
    /** One balance for each rider, archived ones included, sorted by name. */
    getBalances(): Balance[] {
      return riders.getRiders().map(loadBalance);
    },
  };
}
