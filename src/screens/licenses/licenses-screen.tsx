import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ListCard } from '../../components/card';
import { Divider } from '../../components/divider';
import { LinkRow } from '../../components/link-row';
import { ListRow } from '../../components/list-row';
import { Screen, useBottomPadding } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { useOpenUrl } from '../../hooks/use-open-url';
import licenseList from './licenses.json';

const PRICE_DATA_LINKS = [
  { title: 'Tankerkönig', url: 'https://www.tankerkoenig.de' },
  { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

function ListHeader() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <SectionHeader title={t('settings.licenses.priceData')} />
      <ListCard>
        <Text variant="label" weight="regular" style={styles.credit}>
          {t('settings.licenses.priceCredit')}
        </Text>
        {PRICE_DATA_LINKS.map((link) => (
          <LinkRow key={link.url} {...link} onOpenUrl={openUrl} />
        ))}
      </ListCard>
      <SectionHeader title={t('settings.licenses.software')} />
    </View>
  );
}

export function LicensesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { packages } = licenseList;

  return (
    <Screen title={t('settings.licenses.title')} isScrollable={false}>
      <FlatList
        data={packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={ListHeader}
        renderItem={({ item: { name, version, license }, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === packages.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider isInset />}
            <ListRow
              title={name}
              subtitle={t('settings.licenses.packageDetails', { version, license })}
              hasChevron
              onPress={() => router.navigate(`/settings/licenses/${index}`)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  credit: { padding: spacing.lg },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
