import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { FormScreen } from '../../components/form-screen';
import { LinkRow } from '../../components/link-row';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import { parseApiKey } from '../../domain/prices/api-key';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { SavedKeyCard } from './saved-key-card';

const KEY_REQUEST_URL = 'https://onboarding.tankerkoenig.de';

export function ApiKeyScreen() {
  const { t } = useTranslation();
  const { prices, nativeUi } = useServices();
  const runAction = useRunAction();
  const savedKey = useQuery(prices.getPersonalApiKey);

  // `submitForm` reveals the error. `submitKey` saves the parsed value.
  const formik = useFormik({ initialValues: { apiKey: '' }, onSubmit: async () => undefined });
  const { value: apiKey, error } = parseApiKey(formik.values.apiKey);
  const allowLeaving = useUnsavedChangesGuard(formik.dirty);

  const submitKey = useSingleSubmit(async () => {
    await formik.submitForm();
    if (apiKey === null) {
      return false;
    }
    return runAction(() => {
      prices.setPersonalApiKey(apiKey);
      nativeUi.playHaptic('success');
      showToast(t('settings.apiKey.saved'));
      allowLeaving();
      router.back();
    });
  });

  const introWithoutKey = prices.hasBuildApiKey() ? 'optional' : 'required';

  return (
    <FormScreen
      title={t('settings.apiKey.title')}
      footer={
        <Button
          label={t('settings.apiKey.save')}
          isDisabled={savedKey !== null && !formik.dirty}
          onPress={submitKey}
        />
      }
    >
      <Text tone="secondary">
        {t(`settings.apiKey.intro.${savedKey === null ? introWithoutKey : 'saved'}`)}
      </Text>
      {savedKey === null ? (
        <ListCard>
          <LinkRow
            title={t('settings.apiKey.request')}
            url={KEY_REQUEST_URL}
            onOpenUrl={(url) => runAction(() => nativeUi.openUrl(url), t('shell.actionFailed'))}
          />
        </ListCard>
      ) : (
        <SavedKeyCard apiKey={savedKey} />
      )}
      <TextField
        label={t(savedKey === null ? 'settings.apiKey.label' : 'settings.apiKey.replaceLabel')}
        placeholder={t('settings.apiKey.placeholder')}
        hint={t('settings.apiKey.hint')}
        error={error !== null && formik.submitCount > 0 ? t(error) : undefined}
        value={formik.values.apiKey}
        onChangeText={formik.handleChange('apiKey')}
        onSubmitEditing={() => submitKey()}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
