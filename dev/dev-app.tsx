import { useEffect, useState } from 'react';

import { AppRoot } from '../src/app-root';
import { DevPanel } from './dev-panel';
import type { DevOptions, DevPlatform } from './dev-platform';
import { prepareServices } from './prepare-services';

async function createLaunch(platform: DevPlatform, options: DevOptions) {
  const { getServices, simulateDrive } = await prepareServices(platform, options);
  return { platform, options, getServices, simulateDrive };
}

type Launch = Awaited<ReturnType<typeof createLaunch>>;

export function DevApp({ loadPlatform }: { loadPlatform: () => Promise<DevPlatform> }) {
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    void loadPlatform()
      .then((platform) => createLaunch(platform, platform.initialOptions))
      .then(setLaunch);
  }, [loadPlatform]);

  if (!launch) {
    return null;
  }
  const { platform, options, getServices, simulateDrive } = launch;

  function remountApp(nextOptions: DevOptions) {
    setLaunch(null);
    void createLaunch(platform, nextOptions).then(setLaunch);
  }

  return (
    <>
      <AppRoot getServices={getServices} language={options.language} routes={platform.routes} />
      <platform.ModalHost />
      {!options.isPanelHidden && (
        <DevPanel
          options={options}
          onSimulateDrive={simulateDrive}
          onRestart={platform.reload ?? remountApp}
        />
      )}
    </>
  );
}
