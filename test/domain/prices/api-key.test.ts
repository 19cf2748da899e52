import { parseApiKey } from '../../../src/domain/prices/api-key';

test('accepts a key pasted in upper case with a line break', () => {
  expect(parseApiKey(' ABCDEF01-2345-6789-\nABCD-EF0123456789 ').value).toBe(
    'abcdef01-2345-6789-abcd-ef0123456789',
  );
});

test('ignores the invisible marks that a mail app copies along', () => {
  expect(parseApiKey('\u200eabcdef01-2345-\u200b6789-abcd-ef0123456789').value).toBe(
    'abcdef01-2345-6789-abcd-ef0123456789',
  );
});

test('rejects a truncated key', () => {
  expect(parseApiKey('abcdef01-2345-6789').error).toBe('validation.apiKeyFormat');
});

test('rejects the demo key', () => {
  expect(parseApiKey('00000000-0000-0000-0000-000000000002').error).toBe('validation.apiKeyDemo');
});
