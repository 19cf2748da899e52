import type { DetailedBalance, UnpaidTrips } from '../../domain/balance';
import { buildPaypalUrl } from '../../domain/payment-request';
import type { PayoutDetails } from '../../domain/payout-details';
import { formatIban } from '../../domain/payout-input';
import type { Localization } from '../../i18n/localization';
import { describeUnpaidTrips } from './describe-unpaid-trips';
import { joinParagraphs } from './join-paragraphs';

export interface PaymentRequest {
  balance: DetailedBalance;
  unpaidTrips: UnpaidTrips;
  payoutDetails: PayoutDetails;
}

/** The reference of the bank transfer. */
export function buildReference(
  { balance, unpaidTrips }: PaymentRequest,
  { t, formatters }: Localization,
): string {
  const date = formatters.formatDate(unpaidTrips.lastStartedAtMs, 'date');
  return t('rider.request.reference', { name: balance.rider.name, date });
}

function getTransferLines(request: PaymentRequest, localization: Localization): string[] {
  const { t } = localization;
  const { accountHolder, iban } = request.payoutDetails;
  if (iban === null) {
    return [];
  }
  return [
    ...(accountHolder === null ? [] : [t('rider.request.accountHolder', { accountHolder })]),
    t('rider.request.iban', { iban: formatIban(iban) }),
    t('rider.request.referenceLine', { reference: buildReference(request, localization) }),
  ];
}

export function buildRequestText(
  request: PaymentRequest,
  nowMs: number,
  localization: Localization,
): string {
  const { t, formatters } = localization;
  const { rider, balanceCents, unpricedTripCount } = request.balance;
  const { paypalName } = request.payoutDetails;

  return joinParagraphs([
    [
      t('rider.request.greeting', {
        name: rider.name,
        amount: formatters.formatCents(balanceCents),
      }),
      describeUnpaidTrips(request.unpaidTrips, nowMs, localization),
    ],
    unpricedTripCount > 0 ? [t('rider.unpriced.message', { count: unpricedTripCount })] : [],
    getTransferLines(request, localization),
    paypalName === null
      ? []
      : [t('rider.request.paypal', { url: buildPaypalUrl(paypalName, balanceCents) })],
  ]);
}
