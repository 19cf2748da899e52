import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/text';
import { useTheme, type Colors } from '../../components/theme';
import { TAB_LABEL_MAX_FONT_SCALE, useTabBarHeight } from './navigation-options';

function createTabOptions(title: string, Icon: LucideIcon, colors: Colors) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon
        size={24}
        color={focused ? colors.accent : colors.textSecondary}
        strokeWidth={focused ? 2.25 : 1.75}
      />
    ),
    tabBarLabel: ({ focused }: { focused: boolean }) => (
      <Text
        tone={focused ? 'accent' : 'secondary'}
        weight={focused ? 'semibold' : 'medium'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {title}
      </Text>
    ),
  };
}

export function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useTabBarHeight() + useSafeAreaInsets().bottom;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height, paddingTop: 2, elevation: 0, backgroundColor: colors.surface },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('shell.tabs.home'), House, colors)} />
      <Tabs.Screen
        name="history"
        options={createTabOptions(t('shell.tabs.history'), List, colors)}
      />
      <Tabs.Screen
        name="riders"
        options={createTabOptions(t('shell.tabs.riders'), Users, colors)}
      />
      <Tabs.Screen
        name="settings"
        options={createTabOptions(t('shell.tabs.settings'), Settings, colors)}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // The tab's own padding would truncate "Einstellungen" at a width of 320 pt.
  label: { maxWidth: 120, marginHorizontal: -5, fontSize: 11, lineHeight: 14 },
});
