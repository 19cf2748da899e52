import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '../src/components/button';
import { Card } from '../src/components/card';
import { Chip, ChipGroup } from '../src/components/chip';
import { Screen } from '../src/components/screen';
import { SegmentedControl } from '../src/components/segmented-control';
import { Text } from '../src/components/text';
import { createThemedStyles, radii, spacing, useTheme } from '../src/components/theme';
import { Touchable } from '../src/components/touchable';
import type { DevOptions } from './dev-platform';
import { SIMULATED_DISTANCE_KM, SPEED_FACTOR, type SimulatedSource } from './drive-simulation';
import { parseScenarioName, SCENARIO_GROUPS, SCENARIOS } from './scenarios/scenarios';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

interface DevPanelProps {
  options: DevOptions;
  onRestart: (options: DevOptions) => void;
  onSimulateDrive: (source: SimulatedSource) => void;
}

function OptionsForm({
  options,
  onRestart,
  onSimulateDrive,
  onClose,
}: DevPanelProps & { onClose: () => void }) {
  const [language, setLanguage] = useState(options.language);
  const [selectedNames, setSelectedNames] = useState<string[]>(options.scenarios);

  function toggleScenario(name: string) {
    setSelectedNames((names) =>
      names.includes(name) ? names.filter((other) => other !== name) : [...names, name],
    );
  }

  function restartApp() {
    const names = Object.keys(SCENARIOS).filter((name) => selectedNames.includes(name));
    onClose();
    onRestart({ ...options, language, scenarios: names.map(parseScenarioName) });
  }

  function simulateDrive(source: SimulatedSource) {
    onClose();
    onSimulateDrive(source);
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Restart" onPress={restartApp} />
          <Button label="Close" variant="plain" onPress={onClose} />
        </>
      }
    >
      <Card>
        <Text variant="heading">Simulate a drive</Text>
        <Text tone="secondary">
          {SIMULATED_DISTANCE_KM} km in the running app, {SPEED_FACTOR} times as fast as real time.
        </Text>
        <ChipGroup>
          <Chip label="Detected trip" onPress={() => simulateDrive('auto')} />
          <Chip label="Live trip" onPress={() => simulateDrive('live')} />
        </ChipGroup>
      </Card>
      <Text role="heading" variant="title">
        Scenarios
      </Text>
      <Text tone="secondary">
        A scenario replaces the stored data. With none, the data is kept.
      </Text>
      <SegmentedControl
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      {Object.entries(SCENARIO_GROUPS).map(([title, scenarios]) => (
        <Card key={title}>
          <Text variant="heading">{title}</Text>
          <ChipGroup>
            {Object.entries(scenarios).map(([name, { label }]) => (
              <Chip
                key={name}
                label={label}
                isSelected={selectedNames.includes(name)}
                onPress={() => toggleScenario(name)}
              />
            ))}
          </ChipGroup>
        </Card>
      ))}
    </Screen>
  );
}

export function DevPanel(props: DevPanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Touchable label="Dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={styles.handleTab}>
          <Wrench size={14} color={colors.warning} />
        </View>
      </Touchable>
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <SafeAreaProvider>
          <OptionsForm {...props} onClose={closePanel} />
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Stays within the screen margin, so that it covers no control.
  handle: { position: 'absolute', top: '45%', right: 0, minWidth: spacing.screen },
  handleTab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.warningMuted,
  },
}));
