import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, useTheme } from './theme';

interface AvatarProps {
  name: string;
  size?: number;
}

/** The initial of `name`, in a colour that the initial determines. */
export function Avatar({ name, size = 38 }: AvatarProps) {
  const { avatarColors } = useTheme();
  const [firstCharacter = ''] = name.trim();
  const initial = firstCharacter.toUpperCase();
  const colors = avatarColors[(initial.codePointAt(0) ?? 0) % avatarColors.length];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors?.background }]}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: colors?.text, fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
