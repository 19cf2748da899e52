import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CenteredMessage, type CenteredMessageProps } from '../../components/message-screen';
import { Screen } from '../../components/screen';

interface StatusViewProps extends CenteredMessageProps {
  screenTitle: string;
  footer: ReactNode;
}

/** One step of an import. It replaces the screen's content in place, so it announces itself. */
export function StatusView({ screenTitle, footer, ...messageProps }: StatusViewProps) {
  const { title } = messageProps;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen title={screenTitle} footer={footer}>
      <CenteredMessage {...messageProps} />
    </Screen>
  );
}
