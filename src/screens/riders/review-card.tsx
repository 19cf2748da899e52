import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export function ReviewCard() {
  const { t } = useTranslation();
  const reviewCount = useQuery(useServices().review.getReviewCount);

  if (reviewCount === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Inbox} tone="warning" />}
        title={t('riders.review.title', { count: reviewCount })}
        subtitle={t('riders.review.subtitle')}
        trailing={
          <Text tone="accent" weight="semibold" maxFontSizeMultiplier={1.3}>
            {t('riders.review.action')}
          </Text>
        }
        onPress={() => router.push('/review')}
      />
    </ListCard>
  );
}
