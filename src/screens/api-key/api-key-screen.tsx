import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { FormScreen } from '../../components/form-screen';
import { LinkRow } from '../../components/link-row';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import { parseApiKey } from '../../domain/prices/api-key';
import { useGuardedForm } from '../../hooks/use-guarded-form';
import { useOpenUrl } from '../../hooks/use-open-url';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { SavedKeyCard } from './saved-key-card';

const KEY_REQUEST_URL = 'https://onboarding.tankerkoenig.de';

export function ApiKeyScreen() {
  const { t } = useTranslation();
  const { prices } = useServices();
  const openUrl = useOpenUrl();
  const savedKey = useQuery(prices.getPersonalApiKey);

  const { getFieldProps, isDirty, submit } = useGuardedForm({
    initialValues: { apiKey: '' },
    validate: ({ apiKey }) => ({ apiKey: parseApiKey(apiKey).error }),
    onSave({ apiKey }) {
      prices.setPersonalApiKey(parseApiKey(apiKey).value);
      showToast(t('settings.apiKey.saved'));
    },
  });

  const introWithoutKey = prices.hasBuildApiKey() ? 'optional' : 'required';

  return (
    <FormScreen
      title={t('settings.apiKey.title')}
      footer={
        <Button
          label={t('settings.apiKey.save')}
          isDisabled={savedKey !== null && !isDirty}
          onPress={submit}
        />
      }
    >
      <Text tone="secondary">
        {t(`settings.apiKey.intro.${savedKey === null ? introWithoutKey : 'saved'}`)}
      </Text>
      {savedKey === null ? (
        <ListCard>
          <LinkRow title={t('settings.apiKey.request')} url={KEY_REQUEST_URL} onOpenUrl={openUrl} />
        </ListCard>
      ) : (
        <SavedKeyCard apiKey={savedKey} />
      )}
      <TextField
        {...getFieldProps('apiKey')}
        label={t(savedKey === null ? 'settings.apiKey.label' : 'settings.apiKey.replaceLabel')}
        placeholder={t('settings.apiKey.placeholder')}
        hint={t('settings.apiKey.hint')}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
