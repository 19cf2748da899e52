import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { getRiderPath } from '../../hooks/route-paths';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { PaymentRequestCard } from './payment-request-card';
import { buildRequestText, type PaymentRequest } from './payment-request-text';
import { RiderRoute, type RiderContentProps } from './rider-route';
import { UnpricedTripsBanner } from './unpriced-trips-banner';

function NothingOpenCard({ balance }: RiderContentProps) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const { name } = balance.rider;
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('rider.balance.nothingOpen')}
      message={
        balance.balanceCents < 0
          ? t('rider.settleUp.creditMessage', { name, amount: formatCents(-balance.balanceCents) })
          : t('rider.settleUp.nothingOpenMessage', { name })
      }
    />
  );
}

function RequestButtons({ request }: { request: PaymentRequest }) {
  const { t } = useTranslation();
  const { clock, localization, shareSheet } = useServices();
  const runAction = useRunAction();
  const sendRequest = () =>
    runAction(
      () => shareSheet.shareText(buildRequestText(request, clock.getTimeMs(), localization)),
      t('shell.actionFailed'),
    );

  return (
    <>
      <Button label={t('rider.settleUp.send')} icon={Share} onPress={sendRequest} />
      <Button
        label={t('rider.payment.record')}
        icon={Check}
        variant="secondary"
        onPress={() => router.replace(`${getRiderPath(request.balance.riderId)}/payment`)}
      />
    </>
  );
}

/** Confirms in place, because a toast would cover the footer's first button. */
function CopyIbanRow({ iban }: { iban: string }) {
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const runAction = useRunAction();
  const [isCopied, setIsCopied] = useState(false);

  const copyIban = () =>
    runAction(async () => {
      await nativeUi.copyText(iban);
      setIsCopied(true);
      AccessibilityInfo.announceForAccessibility(t('rider.settleUp.ibanCopied'));
    }, t('shell.actionFailed'));

  return (
    <ListRow
      icon={isCopied ? Check : Copy}
      tone={isCopied ? 'accent' : 'default'}
      title={t(isCopied ? 'rider.settleUp.ibanCopied' : 'rider.settleUp.copyIban')}
      onPress={copyIban}
    />
  );
}

function SettleUpContent({ balance }: RiderContentProps) {
  const { t } = useTranslation();
  const { payments } = useServices();
  const payoutDetails = useQuery(payments.getPayoutDetails);
  const { rider, unpaidTrips } = balance;
  const { iban } = payoutDetails;
  const request = unpaidTrips && { balance, unpaidTrips, payoutDetails };

  return (
    <Screen
      title={t('rider.settleUp.title', { name: rider.name })}
      footer={
        request ? (
          <RequestButtons request={request} />
        ) : (
          <Button label={t('common.done')} onPress={() => router.back()} />
        )
      }
    >
      <UnpricedTripsBanner balance={balance} />
      {request ? <PaymentRequestCard request={request} /> : <NothingOpenCard balance={balance} />}
      <ListCard>
        <ListRow
          icon={ReceiptText}
          title={t('rider.settleUp.viewStatement')}
          hasChevron
          onPress={() => router.dismissTo(getRiderPath(rider.id))}
        />
        {iban !== null && <CopyIbanRow iban={iban} />}
      </ListCard>
    </Screen>
  );
}

export function SettleUpScreen() {
  return <RiderRoute content={SettleUpContent} />;
}
