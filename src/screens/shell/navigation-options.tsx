import {
  DarkTheme,
  DefaultTheme,
  router,
  type NativeStackNavigationOptions,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { fonts, useTheme } from '../../components/theme';

export const TAB_LABEL_MAX_FONT_SCALE = 1.2;

/** Excludes the bottom inset. */
export function useTabBarHeight(): number {
  const { fontScale } = useWindowDimensions();
  return 42 + 14 * Math.min(fontScale, TAB_LABEL_MAX_FONT_SCALE);
}

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    title: '',
    headerTransparent: false,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.accent,
    headerStyle: { backgroundColor: colors.background },
    headerTitleAlign: 'center',
    // The family carries the weight. Android falls back to the system font for any other weight.
    headerTitleStyle: {
      fontFamily: fonts.semibold,
      fontWeight: 'normal',
      fontSize: 17,
      color: colors.text,
    },
  };
}

/** Before iOS 26, the status bar above a page sheet has a black background in either theme. */
const HAS_BLACK_SHEET_BACKDROP = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 26;

function ModalHeaderLeft() {
  const { t } = useTranslation();
  return (
    <>
      {HAS_BLACK_SHEET_BACKDROP && <StatusBar style="light" />}
      <IconButton label={t('common.close')} icon={X} onPress={() => router.back()} />
    </>
  );
}

export const MODAL: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerBackVisible: false,
  headerLeft: () => <ModalHeaderLeft />,
};

export const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };

/** Slides up like a modal but stays a card, so that another card can replace it. */
export const FULL_SCREEN: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_bottom',
  gestureDirection: 'vertical',
};
