import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/tab-screen';

export function HomeScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.appName')} />;
}
