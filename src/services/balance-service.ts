import { calculateBalanceCents, type Balance, type DetailedBalance } from '../domain/balance';
import { getMonthStartMs } from '../domain/month-summary';
import type { Rider } from '../domain/rider';
import { buildStatement, type Statement } from '../domain/statement';
import type { Storage } from '../storage/create-storage';
import type { Clock } from './ports/system';

/** A balance and the exact shares of its unpaid trips differ by less than this. */
const ROUNDING_TOLERANCE_CENTS = 1;

export function createBalanceService({ riders, payments, balances }: Storage, clock: Clock) {
  function loadBalance(rider: Rider): Balance {
    const { sharesEuros, paidCents, ...activity } = balances.getTotals(rider.id);
    const balanceCents = calculateBalanceCents({ sharesEuros, paidCents });
    return { riderId: rider.id, rider, balanceCents, ...activity };
  }

  function loadDetailedBalance(rider: Rider): DetailedBalance {
    const balance = loadBalance(rider);
    const { balanceCents, unpricedTripCount } = balance;
    const unpaidEuros = (balanceCents - ROUNDING_TOLERANCE_CENTS) / 100;
    return {
      ...balance,
      unpaidTrips: balanceCents > 0 ? balances.getNewestTripsCovering(rider.id, unpaidEuros) : null,
      unpricedTripId: unpricedTripCount > 0 ? balances.getOldestUnpricedTripId(rider.id) : null,
    };
  }

  return {
    /** One balance for each rider, archived ones included, sorted by name. */
    getBalances(): Balance[] {
      return riders.getRiders().map(loadBalance);
    },

    /** Sorted by the open amount, largest first, and then by name. */
    getDetailedBalances(): DetailedBalance[] {
      const getOpenCents = ({ balanceCents }: Balance) => Math.max(balanceCents, 0);
      return riders
        .getRiders()
        .map(loadDetailedBalance)
        .sort((left, right) => getOpenCents(right) - getOpenCents(left));
    },

    getDetailedBalance(riderId: string): DetailedBalance | null {
      const rider = riders.getRider(riderId);
      return rider && loadDetailedBalance(rider);
    },

    /** The starts of the local months of the first and last trip or payment, or of this month. */
    getStatementRange(riderId: string): { firstMonthMs: number; lastMonthMs: number } {
      const { firstTimeMs, lastTimeMs } = balances.getActivityRange(riderId);
      const nowMs = clock.getTimeMs();
      return {
        firstMonthMs: getMonthStartMs(firstTimeMs ?? nowMs),
        lastMonthMs: getMonthStartMs(lastTimeMs ?? nowMs),
      };
    },

    /** For the local month that contains `timeMs`. */
    getStatement(riderId: string, timeMs: number): Statement {
      const monthStartMs = getMonthStartMs(timeMs);
      const monthEndMs = getMonthStartMs(timeMs, 1);
      return buildStatement({
        monthStartMs,
        openingTotals: balances.getTotals(riderId, monthStartMs),
        closingTotals: balances.getTotals(riderId, monthEndMs),
        shares: balances.getShares(riderId, monthStartMs, monthEndMs),
        payments: payments.getRiderPayments(riderId, monthStartMs, monthEndMs),
      });
    },
  };
}
