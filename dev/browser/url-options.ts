import type { DevOptions } from '../dev-platform';
import { parseScenarioName } from '../scenarios/scenarios';

/** Reads `?scenario=sample,offline&language=de&now=2027-01-11T09:41&insets=47,34&panel=hidden`. */
export function parseUrlOptions(parameters: URLSearchParams): DevOptions {
  const readList = (name: string) => parameters.get(name)?.split(',').filter(Boolean) ?? [];
  const [top = 0, bottom = 0] = readList('insets').map(Number);
  const now = parameters.get('now');
  const languageCode = parameters.get('language') ?? navigator.language.slice(0, 2);

  return {
    scenarios: readList('scenario').map(parseScenarioName),
    language: languageCode === 'de' ? 'de' : 'en',
    frozenTimeMs: now ? Date.parse(now) : undefined,
    insets: { top, bottom, left: 0, right: 0 },
    isPanelHidden: parameters.get('panel') === 'hidden',
  };
}

export function buildOptionsUrl({ scenarios, language }: DevOptions): string {
  return `/?scenario=${scenarios.join(',')}&language=${language}`;
}
