import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './message-screen';

export function MissingTripScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={SearchX}
      title={t('trip.missing.title')}
      message={t('trip.missing.message')}
      action={{ label: t('trip.missing.action'), onPress: () => router.dismissTo('/history') }}
    />
  );
}
