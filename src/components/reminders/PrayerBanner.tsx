import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { playLightHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { PillButton } from '@/components/ui/PillButton';
import { nightColors } from '@/constants/colors';
import { radii, shadows, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useSettings } from '@/context/SettingsProvider';
import { NightSurface, useTheme } from '@/context/ThemeProvider';
import type { PrayerReminder } from '@/lib/reminders/prayerReminders';

const MIN_WIDTH_FOR_ICON = 360;
const ENTERING_ANIMATION = FadeInUp.duration(250).easing(Easing.out(Easing.ease));

interface PrayerBannerProps {
  prayer: PrayerReminder;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PrayerBanner({ prayer, onOpen, onDismiss }: PrayerBannerProps): ReactElement {
  const { isLargeText } = useTheme();
  const time = useSettings().settings[prayer.timeKey];
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxScale = maxTextScales.caption;
  const openButton = <PillButton label="Open" maxScale={maxScale} onPress={onOpen} />;

  useEffect(() => {
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(`${prayer.title}. ${prayer.body}`);
  }, [prayer]);

  return (
    <NightSurface>
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[
          styles.banner,
          {
            top: insets.top + spacing.sm,
            left: insets.left + spacing.sm,
            right: insets.right + spacing.sm,
          },
        ]}
      >
        <View style={styles.row}>
          {!isLargeText && width >= MIN_WIDTH_FOR_ICON && <IconSquare icon={prayer.icon} />}
          <View style={styles.texts}>
            <AppText variant="itemTitle" maxScale={maxScale}>
              {prayer.title}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" maxScale={maxScale}>
              It is {time}
            </AppText>
          </View>
          {!isLargeText && openButton}
          <IconButton icon="close" label="Not now" color="onSurfaceVariant" onPress={onDismiss} />
        </View>
        {isLargeText && <View style={styles.stackedButton}>{openButton}</View>}
      </Animated.View>
    </NightSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: nightColors.primaryOutline,
    backgroundColor: nightColors.surface,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingHorizontal: spacing.sm },
  stackedButton: { paddingRight: spacing.md },
});
