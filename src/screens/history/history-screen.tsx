import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/tab-screen';

export function HistoryScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('shell.tabs.history')} />;
}
