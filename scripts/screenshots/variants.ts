import type { Language } from '../../src/i18n/language';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  language: Language;
}

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS: Variant[] = [
  { name: 'light-en', ...REGULAR_PHONE, colorScheme: 'light', language: 'en' },
  { name: 'dark-de', ...REGULAR_PHONE, colorScheme: 'dark', language: 'de' },
  { name: 'small-de', ...SMALL_PHONE, colorScheme: 'light', language: 'de' },
];
