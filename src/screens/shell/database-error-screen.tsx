import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/message-screen';

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Database}
      title={t('shell.databaseError.title')}
      message={t('shell.databaseError.message')}
      action={{ label: t('shell.tryAgain'), onPress: onRetry }}
    />
  );
}
