import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import licenseList from './licenses.json';

export function LicenseTextScreen() {
  const { t } = useTranslation();
  const { packageIndex } = useLocalSearchParams<{ packageIndex: string }>();
  const entry = licenseList.packages[Number(packageIndex)];

  if (entry === undefined) {
    return <Redirect href="/settings/licenses" />;
  }
  const { name, version, license, copyright, textIndexes } = entry;

  return (
    <Screen title={t('settings.licenses.title')}>
      <View>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('settings.licenses.packageDetails', { version, license })}
        </Text>
      </View>
      {copyright ? <Text variant="label">{copyright}</Text> : null}
      {textIndexes.map((textIndex) => (
        <Card key={textIndex}>
          <Text variant="caption" selectable>
            {licenseList.texts[textIndex]}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
