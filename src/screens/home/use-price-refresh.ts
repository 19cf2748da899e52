import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import { useEffectWhileFocused } from '../../hooks/use-effect-while-focused';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';

/**
 * Refreshes a stale price when the screen is focused, and when the app becomes active on it. The
 * price service forbids polling. Returns the state and handler of pull to refresh.
 */
export function usePriceRefresh() {
  const { t } = useTranslation();
  const { prices, lifecycle } = useServices();
  const runAction = useRunAction();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffectWhileFocused(
    useCallback(() => {
      const refreshStalePrices = () => void runAction(prices.refreshStalePrices);
      refreshStalePrices();
      return lifecycle.subscribeToForeground(refreshStalePrices);
    }, [prices, lifecycle, runAction]),
  );

  async function refreshOnPull() {
    setIsRefreshing(true);
    await runAction(async () => {
      if ((await prices.refreshPrices()) === 'rateLimited') {
        showToast(t('home.price.rateLimited'));
      }
    });
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: refreshOnPull };
}
