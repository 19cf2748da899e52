import type { DevOptions } from '../dev-platform';
import { parseScenarioName } from '../scenarios/scenarios';

/** Reads `?scenario=sample,offline&language=de&now=2027-01-11T09:41&panel=hidden`. */
export function parseUrlOptions(parameters: URLSearchParams): DevOptions {
  const scenarioNames = parameters.get('scenario')?.split(',').filter(Boolean) ?? [];
  const now = parameters.get('now');
  const languageCode = parameters.get('language') ?? navigator.language.slice(0, 2);

  return {
    scenarios: scenarioNames.map(parseScenarioName),
    language: languageCode === 'de' ? 'de' : 'en',
    frozenTimeMs: now ? Date.parse(now) : undefined,
    isPanelHidden: parameters.get('panel') === 'hidden',
  };
}

export function buildOptionsUrl({ scenarios, language }: DevOptions): string {
  return `/?scenario=${scenarios.join(',')}&language=${language}`;
}
