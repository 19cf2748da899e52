import type { Localization } from '../../i18n/localization';
import type { Storage } from '../../storage/create-storage';
import type { CommuteRuleService } from '../commute-rule-service';
import type { Ports } from '../ports/ports';
import type { PriceService } from '../prices/price-service';
import { createDetectionService } from './detection-service';
import { createRecordingEngine, runEffect, type RecordingParts } from './recording-engine';
import { createRecordingNotifier } from './recording-notifier';
import { createRecordingService } from './recording-service';
import { createStatusMonitor } from './status-monitor';
import { createTrackingController } from './tracking-controller';
import { createTripBuilder } from './trip-builder';
import { createTripPricing } from './trip-pricing';
import { createTripRecorder } from './trip-recorder';

interface Dependencies {
  localization: Localization;
  prices: PriceService;
  commuteRules: CommuteRuleService;
}

export function createRecordingServices(
  storage: Storage,
  ports: Ports,
  { localization, prices, commuteRules }: Dependencies,
) {
  const builder = createTripBuilder(storage, ports, prices, commuteRules);
  const recorder = createTripRecorder(storage, ports, builder);
  const tracking = createTrackingController(ports.locationTracker, localization);
  const parts: RecordingParts = {
    recorder,
    tracking,
    pricing: createTripPricing(storage, ports, prices),
    notifier: createRecordingNotifier(storage, ports, localization),
    monitor: createStatusMonitor(storage, ports, recorder, tracking),
  };
  const engine = createRecordingEngine(storage, ports, parts);
  const recording = createRecordingService(storage, ports, parts, engine);
  const detection = createDetectionService(storage, ports, parts, engine, recording);

  parts.monitor.publishStatus();
  // Deferred, so that the batch that caused a cold start is applied before the clock is compared.
  void engine.synchronize().then(engine.applyClock);
  ports.lifecycle.subscribeToForeground(() => void runEffect(detection.refreshStatus));

  return { recording, detection };
}
