import { isIntegerInRange, PAYMENT_CENTS_RANGE, TIMESTAMP_MS_RANGE } from '../domain/limits';
import { getMonthStartMs } from '../domain/month-summary';
import type { PayoutDetails } from '../domain/payout-details';
import { findPayoutErrors } from '../domain/payout-input';
import type { Payment } from '../domain/rider';
import type { Storage } from '../storage/create-storage';
import type { Ports } from './ports/ports';

export interface MonthlyIncome {
  monthStartMs: number;
  paidCents: number;
}

export function createPaymentService(
  { payments, records, commit }: Storage,
  { clock, createId }: Ports,
) {
  function getMonthlyIncome(monthOffset: number): MonthlyIncome {
    const monthStartMs = getMonthStartMs(clock.getTimeMs(), monthOffset);
    const monthEndMs = getMonthStartMs(monthStartMs, 1);
    return { monthStartMs, paidCents: payments.sumPaidCents(monthStartMs, monthEndMs) };
  }

  return {
    /** Returns the payment's id. */
    recordPayment(payment: Omit<Payment, 'id'>): string {
      const { amountCents, paidAtMs } = payment;
      if (!isIntegerInRange(amountCents, PAYMENT_CENTS_RANGE)) {
        throw new RangeError(`amountCents must be an integer 1..99999999, received ${amountCents}`);
      }
      if (!isIntegerInRange(paidAtMs, TIMESTAMP_MS_RANGE)) {
        throw new RangeError(`paidAtMs must be in the years 1970..9999, received ${paidAtMs}`);
      }
      const id = createId();
      commit(() => payments.savePayment({ ...payment, id }));
      return id;
    },

    deletePayment(id: string): void {
      commit(() => payments.deletePayment(id));
    },

    /** The payments of this month or, without any, those of the previous month. */
    getRecentIncome(): MonthlyIncome | null {
      return [0, -1].map(getMonthlyIncome).find((income) => income.paidCents > 0) ?? null;
    },

    getPayoutDetails(): PayoutDetails {
      return records.get('payoutDetails');
    },

    /** Throws a RangeError for details that `findPayoutErrors` rejects. */
    savePayoutDetails(details: PayoutDetails): void {
      const errors = Object.values(findPayoutErrors(details));
      if (errors.length > 0) {
        throw new RangeError(`payout details are invalid: ${errors.join(', ')}`);
      }
      commit(() => records.set('payoutDetails', details));
    },
  };
}
