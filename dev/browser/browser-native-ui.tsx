import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button } from '../../src/components/button';
import { Text } from '../../src/components/text';
import { fonts, radii, spacing, useTheme } from '../../src/components/theme';
import type { DateTimeRequest, DialogRequest, NativeUi } from '../../src/services/ports/native-ui';
import { showModal } from './modal-host';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

interface DateTimeFormProps {
  request: DateTimeRequest;
  onClose: (timeMs: number | null) => void;
}

function DateTimeForm({ request, onClose }: DateTimeFormProps) {
  const { colors, isDark } = useTheme();
  const { initialTimeMs, minimumTimeMs = -Infinity, maximumTimeMs = Infinity } = request;
  const { type, pattern } = INPUT_FORMATS[request.mode];
  const [text, setText] = useState(format(initialTimeMs, pattern));
  const timeMs = parse(text, pattern, initialTimeMs).getTime();

  return (
    <>
      <input
        type={type}
        aria-label={request.title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.md,
          border: 0,
          borderRadius: radii.tile,
          font: `16px ${fonts.medium}`,
          color: colors.text,
          background: colors.surfaceMuted,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label={request.confirmLabel}
        size="small"
        isDisabled={Number.isNaN(timeMs)}
        onPress={() => onClose(Math.min(maximumTimeMs, Math.max(minimumTimeMs, timeMs)))}
      />
      <Button label={request.cancelLabel} variant="plain" onPress={() => onClose(null)} />
    </>
  );
}

function showDialog<ActionId extends string>(request: DialogRequest<ActionId>) {
  return showModal<ActionId>(request.title, (close) => (
    <>
      {request.message ? <Text tone="secondary">{request.message}</Text> : null}
      {request.actions.map(({ id, label, isDestructive }) => (
        <Button
          key={id}
          label={label}
          size="small"
          variant={isDestructive ? 'destructive' : 'secondary'}
          onPress={() => close(id)}
        />
      ))}
      <Button label={request.cancelLabel} variant="plain" onPress={() => close(null)} />
    </>
  ));
}

export const browserNativeUi: NativeUi = {
  showDialog,
  pickDateTime: (request) =>
    showModal<number>(request.title, (close) => <DateTimeForm request={request} onClose={close} />),
  playHaptic: () => undefined,
  copyText: (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
