import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/message-screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Compass}
      title={t('shell.notFound.title')}
      message={t('shell.notFound.message')}
      action={{ label: t('shell.notFound.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
