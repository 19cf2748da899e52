import Archive from 'lucide-react-native/icons/archive';
import Fuel from 'lucide-react-native/icons/fuel';
import List from 'lucide-react-native/icons/list';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareParking from 'lucide-react-native/icons/square-parking';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, HeroCard } from '../../components/card';
import { FactRow } from '../../components/fact-row';
import { IconTile } from '../../components/icon-tile';
import { Screen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';

// The texts summarise docs/privacy.md, and change with it.
const SECTIONS = [
  { id: 'stored', factIds: ['trips', 'route', 'parking'] },
  { id: 'sent', factIds: ['prices', 'sharing'] },
  { id: 'control', factIds: ['permissions', 'backup', 'deletion'] },
] as const;

const FACT_ICONS = {
  trips: List,
  route: Route,
  parking: SquareParking,
  prices: Fuel,
  sharing: Share2,
  permissions: ToggleRight,
  backup: Archive,
  deletion: Trash,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <HeroCard gap={spacing.sm}>
        <IconTile icon={ShieldCheck} size={46} />
        <Text role="heading" variant="amount">
          {t('privacy.headline')}
        </Text>
        <Text tone="secondary">{t('privacy.summary')}</Text>
      </HeroCard>
      {SECTIONS.map(({ id, factIds }) => (
        <Fragment key={id}>
          <SectionHeader title={t(`privacy.sections.${id}`)} />
          <Card gap={spacing.lg}>
            {factIds.map((factId) => (
              <FactRow
                key={factId}
                icon={FACT_ICONS[factId]}
                title={t(`privacy.facts.${factId}.title`)}
                message={t(`privacy.facts.${factId}.message`)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
