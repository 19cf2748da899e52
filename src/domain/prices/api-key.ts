import { toSingleLine } from '../text';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A message key. */
export type ApiKeyError = 'validation.apiKeyFormat' | 'validation.apiKeyDemo';

export type ApiKeyResult = { value: string; error: null } | { value: null; error: ApiKeyError };

/** The provider's demo keys return a fictitious 1.009 for every price, which passes validation. */
export function isDemoApiKey(apiKey: string): boolean {
  return apiKey.startsWith('00000000-0000-0000-0000-');
}

/** Accepts a key as it is pasted from an email: in either case, with spaces or line breaks. */
export function parseApiKey(input: string): ApiKeyResult {
  const apiKey = toSingleLine(input).replaceAll(' ', '').toLowerCase();
  if (!UUID_PATTERN.test(apiKey)) {
    return { value: null, error: 'validation.apiKeyFormat' };
  }
  if (isDemoApiKey(apiKey)) {
    return { value: null, error: 'validation.apiKeyDemo' };
  }
  return { value: apiKey, error: null };
}
