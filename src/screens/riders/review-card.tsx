import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { RowLayout } from '../../components/row-layout';
import { Text } from '../../components/text';
import { joinLabels, Touchable } from '../../components/touchable';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export function ReviewCard() {
  const { t } = useTranslation();
  const reviewCount = useQuery(useServices().review.getReviewCount);

  if (reviewCount === 0) {
    return null;
  }
  const title = t('review.tripCount', { count: reviewCount });
  const subtitle = t('review.question');
  const action = t('review.title');

  return (
    <ListCard>
      <Touchable label={joinLabels(title, subtitle, action)} onPress={() => router.push('/review')}>
        <RowLayout
          leading={<IconTile icon={Inbox} tone="warning" />}
          values={
            <Text tone="accent" weight="semibold">
              {action}
            </Text>
          }
        >
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </RowLayout>
      </Touchable>
    </ListCard>
  );
}
