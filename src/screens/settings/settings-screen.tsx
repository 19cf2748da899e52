import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/tab-screen';

export function SettingsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('shell.tabs.settings')} />;
}
