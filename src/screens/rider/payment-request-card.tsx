import { router } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { IconTile } from '../../components/icon-tile';
import { QrCode } from '../../components/qr-code';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { clampToRange } from '../../domain/limits';
import { buildGiroCode } from '../../domain/payment-request';
import { formatIban } from '../../domain/payout-input';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';
import { describeUnpaidTrips } from './describe-unpaid-trips';
import { buildReference, type PaymentRequest } from './payment-request-text';

/** The code shrinks with the window, so that it is whole without scrolling on a small phone. */
const GIRO_CODE_HEIGHT_RATIO = 0.27;
const GIRO_CODE_SIZE_RANGE = { minimum: 180, maximum: 260 };

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="secondary" align="center">
      {children}
    </Text>
  );
}

function TransferDetails({ request, iban }: { request: PaymentRequest; iban: string }) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const { localization } = useServices();
  const { height } = useWindowDimensions();
  const { payoutDetails, balance } = request;
  const reference = buildReference(request, localization);
  const giroCode = buildGiroCode(payoutDetails, balance.balanceCents, reference);

  return (
    <View style={styles.section}>
      {giroCode !== null && (
        <View style={styles.giroCode}>
          <QrCode
            text={giroCode}
            label={t('rider.settleUp.giroCodeLabel', { amount: formatCents(balance.balanceCents) })}
            size={clampToRange(Math.round(height * GIRO_CODE_HEIGHT_RATIO), GIRO_CODE_SIZE_RANGE)}
          />
        </View>
      )}
      <Text weight="semibold" align="center">
        {t(giroCode === null ? 'rider.settleUp.noGiroCode' : 'rider.settleUp.scan')}
      </Text>
      {payoutDetails.accountHolder !== null && <Caption>{payoutDetails.accountHolder}</Caption>}
      <Caption>{formatIban(iban)}</Caption>
    </View>
  );
}

function PaypalDetails({ paypalName }: { paypalName: string }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.section, styles.padded]}>
      <Text weight="semibold" align="center">{`paypal.me/${paypalName}`}</Text>
      <Caption>{t('rider.settleUp.paypal')}</Caption>
    </View>
  );
}

function IbanPrompt({ riderName }: { riderName: string }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.section, styles.padded]}>
      <View style={styles.promptIcon}>
        <IconTile icon={QrCodeIcon} size={48} />
      </View>
      <Text weight="semibold" align="center">
        {t('rider.settleUp.addDetailsTitle')}
      </Text>
      <Caption>{t('rider.settleUp.addDetailsMessage', { name: riderName })}</Caption>
      <Button
        label={t('rider.settleUp.addDetails')}
        variant="plain"
        onPress={() => router.push('/payout-details')}
      />
    </View>
  );
}

export function PaymentRequestCard({ request }: { request: PaymentRequest }) {
  const { formatCents } = useFormat();
  const { clock, localization } = useServices();
  const { balance, unpaidTrips, payoutDetails } = request;
  const { iban, paypalName } = payoutDetails;

  return (
    <Card>
      <View>
        <Text variant="display" align="center">
          {formatCents(balance.balanceCents)}
        </Text>
        <Caption>{describeUnpaidTrips(unpaidTrips, clock.getTimeMs(), localization)}</Caption>
      </View>
      {iban !== null ? (
        <TransferDetails request={request} iban={iban} />
      ) : (
        <>
          {paypalName !== null && <PaypalDetails paypalName={paypalName} />}
          <Divider isDashed />
          <IbanPrompt riderName={balance.rider.name} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: 2 },
  padded: { paddingVertical: spacing.xs },
  giroCode: { marginTop: spacing.xs, marginBottom: spacing.sm },
  promptIcon: { marginBottom: spacing.sm },
});
