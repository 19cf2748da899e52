import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { DateTimeRequest } from '../../services/ports/native-ui';
import { clampToBounds, getPickerBounds } from './picker-bounds';

// The header is one row, like a navigation bar, which iOS also scales only a little.
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function HeaderButton({ label, isPrimary, onPress }: HeaderButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, isPrimary && styles.emphasized]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface DateTimeSheetProps {
  request: DateTimeRequest;
  onClose(timeMs: number | null): void;
}

/** The iOS wheel picker in a bottom sheet, in system colours like the other native dialogs. */
export function DateTimeSheet({ request, onClose }: DateTimeSheetProps) {
  const [selectedTimeMs, setSelectedTimeMs] = useState(request.initialTimeMs);
  const cancel = () => onClose(null);

  return (
    <View style={styles.container} onAccessibilityEscape={cancel}>
      <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
        <Pressable accessible={false} onPress={cancel} style={styles.backdrop} />
      </Animated.View>
      <Animated.View entering={SlideInDown} style={styles.sheet}>
        <View style={styles.header}>
          <HeaderButton label={request.cancelLabel} onPress={cancel} />
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.label, styles.emphasized, styles.title]}
          >
            {request.title}
          </Text>
          <HeaderButton
            label={request.confirmLabel}
            isPrimary
            onPress={() => onClose(clampToBounds(selectedTimeMs, request))}
          />
        </View>
        {/* The other styles open popovers, which need a view controller that an overlay lacks. */}
        <DateTimePicker
          testID="date-time-picker"
          display="spinner"
          mode={request.mode}
          value={new Date(selectedTimeMs)}
          {...getPickerBounds(request)}
          onValueChange={(_event, date) => setSelectedTimeMs(date.getTime())}
          style={styles.picker}
        />
      </Animated.View>
    </View>
  );
}

// Android resolves a PlatformColor only in a mounted view, and never mounts this sheet.
const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: {
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingTop: 8 },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 16 },
  pressed: { opacity: 0.4 },
  label: { fontSize: 17, color: PlatformColor('label') },
  emphasized: { fontWeight: '600' },
  picker: { alignSelf: 'center' },
});
