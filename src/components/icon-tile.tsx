import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTintColors, type Tint } from './tint';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tint;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 38 }: IconTileProps) {
  const { backgroundColor, color } = useTintColors(tone);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
