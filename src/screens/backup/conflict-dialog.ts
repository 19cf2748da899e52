import type { TFunction } from 'i18next';

import type { ConflictResolution } from '../../domain/backup/merge-records';
import type { PayoutDetails } from '../../domain/payout-details';
import { formatIban } from '../../domain/payout-input';
import { IMPORTED_LISTS, type ImportPreview } from '../../services/backup/import-merge';
import type { DialogRequest } from '../../services/ports/native-ui';

export function formatPayoutDetails({ accountHolder, iban, paypalName }: PayoutDetails): string {
  return [accountHolder, iban && formatIban(iban), paypalName && `paypal.me/${paypalName}`]
    .filter(Boolean)
    .join('\n');
}

/** Names the file's bank details, so that a replacement of the driver's IBAN is never silent. */
export function createConflictDialog(
  { changes, payoutDetailsChange, header }: ImportPreview,
  t: TFunction,
): DialogRequest<ConflictResolution> {
  const hasPayoutConflict = payoutDetailsChange === 'conflict';
  const subjects = [
    ...IMPORTED_LISTS.filter((list) => changes[list].conflictCount > 0).map((list) =>
      t(`backup.conflict.${list}`, { count: changes[list].conflictCount }),
    ),
    ...(hasPayoutConflict ? [t('backup.conflict.payoutDetails')] : []),
  ];
  const paragraphs = [t('backup.conflict.message', { subjects: subjects.join(', ') })];
  if (hasPayoutConflict) {
    const details = formatPayoutDetails(header.payoutDetails);
    paragraphs.push(t('backup.conflict.payoutWarning', { details }));
  }
  return {
    title: t('backup.conflict.title'),
    message: paragraphs.join('\n\n'),
    actions: [
      { id: 'keep', label: t('backup.conflict.keep') },
      { id: 'replace', label: t('backup.conflict.replace'), isDestructive: true },
    ],
    cancelLabel: t('common.cancel'),
  };
}
