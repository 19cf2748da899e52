import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { useConfirm } from '../../hooks/use-confirm';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

const VISIBLE_CHARACTER_COUNT = 4;

export function SavedKeyCard({ apiKey }: { apiKey: string }) {
  const { t } = useTranslation();
  const { prices } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { failure } = useQuery(prices.getPriceStatus, useStoreValue('vehicle').fuelType);
  const suffix = apiKey.slice(-VISIBLE_CHARACTER_COUNT);

  async function confirmRemoval(): Promise<void> {
    const consequence = prices.hasBuildApiKey() ? 'withBuildKey' : 'withoutBuildKey';
    const isConfirmed = await confirm({
      title: t('settings.apiKey.removeDialog.title'),
      message: t(`settings.apiKey.removeDialog.${consequence}`),
      confirmLabel: t('settings.apiKey.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => prices.setPersonalApiKey(null));
    }
  }

  return (
    <>
      {failure === 'rejectedKey' && (
        <Banner icon={TriangleAlert} message={t('settings.apiKey.rejected')} />
      )}
      <ListCard>
        <View accessible role="group" aria-label={t('settings.apiKey.savedKeyLabel', { suffix })}>
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('settings.apiKey.savedKey')}
            subtitle={`•••• •••• •••• ${suffix}`}
          />
        </View>
        <ListRow title={t('settings.apiKey.remove')} tone="danger" onPress={confirmRemoval} />
      </ListCard>
    </>
  );
}
