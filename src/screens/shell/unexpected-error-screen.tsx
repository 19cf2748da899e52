import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/message-screen';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={TriangleAlert}
      title={t('shell.unexpectedError.title')}
      message={t('shell.unexpectedError.message')}
      action={{ label: t('shell.tryAgain'), onPress: retry }}
    />
  );
}
