import type { Payment } from '../domain/rider';
import type { Database } from './database';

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
