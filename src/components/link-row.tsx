import ExternalLink from 'lucide-react-native/icons/external-link';

import { RowLayout } from './row-layout';
import { Text } from './text';
import { useTheme } from './theme';
import { joinLabels, Touchable } from './touchable';

interface LinkRowProps {
  title: string;
  url: string;
  onOpenUrl: (url: string) => void;
}

/** A ListCard row that opens a web page and names its host. */
export function LinkRow({ title, url, onOpenUrl }: LinkRowProps) {
  const { colors } = useTheme();
  const { hostname } = new URL(url);

  return (
    <Touchable role="link" label={joinLabels(title, hostname)} onPress={() => onOpenUrl(url)}>
      <RowLayout trailing={<ExternalLink size={20} color={colors.textSecondary} />}>
        <Text weight="semibold" tone="accent">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {hostname}
        </Text>
      </RowLayout>
    </Touchable>
  );
}
