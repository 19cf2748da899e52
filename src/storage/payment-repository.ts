import type { Payment } from '../domain/rider';
import { queryAggregate, type Database } from './database';

const PAYMENT_PROJECTION =
  'id, rider_id AS riderId, amount_cents AS amountCents, paid_at_ms AS paidAtMs';

export function createPaymentRepository(database: Database) {
  return {
    /** Oldest first. */
    getPayments(): Payment[] {
      return database.queryAll(
        `SELECT ${PAYMENT_PROJECTION} FROM payments ORDER BY paid_at_ms, id`,
      );
    },

    /** Oldest first. `endMs` is exclusive. */
    getRiderPayments(riderId: string, startMs: number, endMs: number): Payment[] {
      return database.queryAll(
        `SELECT ${PAYMENT_PROJECTION} FROM payments
         WHERE rider_id = ? AND paid_at_ms >= ? AND paid_at_ms < ? ORDER BY paid_at_ms, id`,
        [riderId, startMs, endMs],
      );
    },

    /** Over all riders. `endMs` is exclusive. */
    sumPaidCents(startMs: number, endMs: number): number {
      return queryAggregate<{ paidCents: number }>(
        database,
        'SELECT total(amount_cents) AS paidCents FROM payments WHERE paid_at_ms >= ? AND paid_at_ms < ?',
        [startMs, endMs],
      ).paidCents;
    },

    savePayment(payment: Payment): void {
      database.run(
        'INSERT OR REPLACE INTO payments (id, rider_id, amount_cents, paid_at_ms) VALUES (?, ?, ?, ?)',
        [payment.id, payment.riderId, payment.amountCents, payment.paidAtMs],
      );
    },

    deletePayment(id: string): void {
      database.run('DELETE FROM payments WHERE id = ?', [id]);
    },
  };
}
