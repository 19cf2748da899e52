import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { useFormat } from '../../hooks/use-format';

/** Below this window width, the unit fits beside the price only at the smaller size. */
const REGULAR_SIZE_MINIMUM_WIDTH = 350;

/** A price as on a German pump, with a raised third decimal. Screen readers get the plain number. */
export function PumpPrice({ pricePerLitre }: { pricePerLitre: number }) {
  const { t } = useTranslation();
  const price = useFormat().formatPrice(pricePerLitre);
  const [leadingPart, thirdDecimal, currencySuffix] = price.split(/(\d)(?=\D*$)/);
  const sizes = useWindowDimensions().width < REGULAR_SIZE_MINIMUM_WIDTH ? small : regular;

  return (
    <View
      accessible
      role="img"
      aria-label={`${price} ${t('home.price.perLitre')}`}
      style={styles.row}
    >
      <View style={styles.figure}>
        <Text variant="display" style={sizes.digits}>
          {leadingPart}
        </Text>
        <Text variant="figure" style={sizes.raisedDigit}>
          {thirdDecimal}
        </Text>
        {currencySuffix ? (
          <Text variant="display" style={[sizes.digits, styles.currency]}>
            {currencySuffix.trim()}
          </Text>
        ) : null}
      </View>
      <Text tone="secondary" style={sizes.unit}>
        {t('home.price.perLitre')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'flex-start' },
  // The right padding keeps the negative letter spacing from clipping the glyph.
  currency: { marginLeft: spacing.sm, paddingRight: 2 },
});

const regular = StyleSheet.create({
  digits: { paddingRight: 2 },
  raisedDigit: { fontSize: 30, lineHeight: 36, marginTop: 5 },
  unit: { paddingBottom: 7 },
});

const small = StyleSheet.create({
  digits: { fontSize: 46, lineHeight: 52, paddingRight: 2 },
  raisedDigit: { fontSize: 25, lineHeight: 30, marginTop: 4 },
  unit: { paddingBottom: 4 },
});
