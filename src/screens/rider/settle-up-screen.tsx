import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { showToast } from '../../components/toast';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { PaymentRequestCard } from './payment-request-card';
import { buildRequestText, type PaymentRequest } from './payment-request-text';
import { getRiderPath } from './rider-path';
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

function SettleUpContent({ balance }: RiderContentProps) {
  const { t } = useTranslation();
  const { nativeUi, payments } = useServices();
  const runAction = useRunAction();
  const payoutDetails = useQuery(payments.getPayoutDetails);
  const { rider, unpaidTrips } = balance;
  const { iban } = payoutDetails;
  const request = unpaidTrips && { balance, unpaidTrips, payoutDetails };

  const copyIban = (text: string) =>
    runAction(async () => {
      await nativeUi.copyText(text);
      showToast(t('rider.settleUp.ibanCopied'));
    }, t('shell.actionFailed'));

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
        {iban !== null && (
          <ListRow
            icon={Copy}
            title={t('rider.settleUp.copyIban')}
            onPress={() => copyIban(iban)}
          />
        )}
        {iban !== null && (
          <ListRow
            icon={Landmark}
            title={t('payoutDetails.title')}
            hasChevron
            onPress={() => router.push('/payout-details')}
          />
        )}
      </ListCard>
    </Screen>
  );
}

export function SettleUpScreen() {
  return <RiderRoute content={SettleUpContent} />;
}
