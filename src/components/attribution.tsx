import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

const PROVIDER_NAME = 'Tankerkönig';
const PROVIDER_URL = 'https://creativecommons.tankerkoenig.de';
const SOURCE_AND_LICENSE = ' / MTS-K, CC BY 4.0';

interface AttributionProps {
  onOpenUrl: (url: string) => void;
  align?: 'left' | 'center';
}

/** The credit that the licence requires wherever a price from the service is shown. */
export function Attribution({ onOpenUrl, align }: AttributionProps) {
  const { t } = useTranslation();
  const prefix = `${t('shell.attributionPrefix')} `;
  return (
    <Touchable
      role="link"
      label={prefix + PROVIDER_NAME + SOURCE_AND_LICENSE}
      onPress={() => onOpenUrl(PROVIDER_URL)}
      style={styles.target}
    >
      <Text variant="footnote" tone="secondary" align={align}>
        {prefix}
        <Text style={styles.link}>{PROVIDER_NAME}</Text>
        {SOURCE_AND_LICENSE}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target is 44 pt high, while the layout reserves about one line of text.
  target: { justifyContent: 'center', marginVertical: -12, paddingVertical: 14 },
  link: { textDecorationLine: 'underline' },
});
