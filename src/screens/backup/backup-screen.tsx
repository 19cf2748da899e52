import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { useFormat } from '../../hooks/use-format';
import { useStoreValue } from '../../hooks/use-store-value';
import { OverviewView } from './overview-view';
import { PreviewView } from './preview-view';
import { StatusView } from './status-view';
import { useImportFlow } from './use-import-flow';

export function BackupScreen() {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { state, chooseFile, confirmImport, resetFlow } = useImportFlow();
  // A restore finishes set-up while this screen stays open.
  const [isRestore] = useState(!useStoreValue('settings').onboardingDone);
  const screenTitle = t(isRestore ? 'backup.restoreTitle' : 'backup.importTitle');
  const cancelButton = <Button label={t('common.cancel')} variant="plain" onPress={resetFlow} />;
  const doneButton = (
    <Button
      label={t('common.done')}
      onPress={isRestore ? () => router.dismissTo('/') : resetFlow}
    />
  );

  switch (state.step) {
    case 'idle':
      return isRestore ? (
        <StatusView
          screenTitle={screenTitle}
          icon={ArchiveRestore}
          title={t('backup.restore.title')}
          message={t('backup.restore.message')}
          footer={<Button label={t('backup.restore.chooseFile')} onPress={chooseFile} />}
        />
      ) : (
        <OverviewView onImport={chooseFile} />
      );

    case 'checking': {
      const { checkedTripCount, tripCount } = state.progress;
      const counts = { checked: formatCount(checkedTripCount), total: formatCount(tripCount ?? 0) };
      return (
        <StatusView
          screenTitle={screenTitle}
          icon={FileSearch}
          title={t('backup.checking.title')}
          message={tripCount ? t('backup.checking.progress', counts) : t('backup.checking.reading')}
          footer={cancelButton}
        >
          <ProgressBar
            label={t('backup.checking.title')}
            fraction={tripCount ? checkedTripCount / tripCount : 0}
          />
        </StatusView>
      );
    }

    case 'refused':
      return (
        <StatusView
          screenTitle={screenTitle}
          icon={FileX}
          tone="warning"
          title={state.message.title}
          message={state.message.cause}
          footer={
            <>
              <Button label={t('backup.refused.chooseFile')} onPress={chooseFile} />
              {cancelButton}
            </>
          }
        >
          <Text variant="label" align="center">
            {t('backup.refused.unchanged')}
          </Text>
        </StatusView>
      );

    case 'preview':
    case 'saving':
      return state.preview.hasChanges ? (
        <PreviewView
          screenTitle={screenTitle}
          preview={state.preview}
          isSaving={state.step === 'saving'}
          onConfirm={() => confirmImport(state.preview)}
          onCancel={resetFlow}
        />
      ) : (
        <StatusView
          screenTitle={screenTitle}
          icon={Check}
          title={t('backup.upToDate.title')}
          message={t('backup.upToDate.message')}
          footer={doneButton}
        />
      );

    case 'imported': {
      const count = state.tripCount;
      return (
        <StatusView
          screenTitle={screenTitle}
          icon={Check}
          tone="solid"
          title={t(isRestore ? 'backup.imported.restoreTitle' : 'backup.imported.title')}
          message={
            count === 0
              ? t('backup.imported.noTrips')
              : t('backup.imported.trips', { count, number: formatCount(count) })
          }
          footer={doneButton}
        >
          {isRestore && state.preview.header.settings.autoDetect && (
            <Banner icon={Radar} tone="neutral" message={t('backup.imported.detectionOff')} />
          )}
        </StatusView>
      );
    }
  }
}
