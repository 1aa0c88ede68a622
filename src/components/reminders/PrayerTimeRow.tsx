import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ICON_ROW_INSET } from '@/components/ui/Divider';
import { playLightHaptic } from '@/components/ui/haptics';
import { IconSquare } from '@/components/ui/IconSquare';
import { SwitchIndicator } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useSettings } from '@/context/SettingsProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useEnableReminder } from '@/hooks/reminders/useEnableReminder';
import type { PrayerReminder } from '@/lib/reminders/prayerReminders';
import type { TimeOfDay } from '@/lib/reminders/timeOfDay';

import { TimeDialog } from './TimeDialog';

// The window width, at normal text size, below which the title would break inside a word.
const MIN_SINGLE_LINE_WIDTH = 340;

interface PrayerTimeRowProps {
  reminder: PrayerReminder;
  isInactive: boolean;
}

export function PrayerTimeRow({ reminder, isInactive }: PrayerTimeRowProps): ReactElement {
  const { title, icon, alertKey, timeKey } = reminder;
  const { colors, isLargeText, textScale } = useTheme();
  const { width } = useWindowDimensions();
  const { settings, updateSettings } = useSettings();
  const enableReminder = useEnableReminder();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const isStacked = isLargeText || width < MIN_SINGLE_LINE_WIDTH * textScale;
  const isOn = settings[alertKey];
  const time = settings[timeKey];

  function toggleReminder(): void {
    playLightHaptic();
    if (isOn) {
      updateSettings({ [alertKey]: false });
    } else {
      enableReminder({ [alertKey]: true });
    }
  }

  function saveTime(pickedTime: TimeOfDay): void {
    setIsPickingTime(false);
    enableReminder({ [alertKey]: true, [timeKey]: pickedTime });
  }

  return (
    <View style={styles.row}>
      <View style={[styles.heading, isStacked ? styles.fullWidth : styles.fill]}>
        {!isLargeText && <IconSquare icon={icon} />}
        <AppText variant="label" style={styles.fill}>
          {title}
        </AppText>
      </View>
      <Touchable
        aria-label={`${title} time, ${time}`}
        onPress={() => setIsPickingTime(true)}
        style={[
          styles.time,
          isStacked && !isLargeText && styles.belowTitle,
          { backgroundColor: colors.surfaceVariant, borderColor: colors.divider },
        ]}
      >
        <AppText variant="label" color={isOn ? 'onSurface' : 'onSurfaceVariant'}>
          {time}
        </AppText>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={title}
        aria-checked={isOn}
        onPress={toggleReminder}
        style={styles.switch}
      >
        <SwitchIndicator isOn={isOn} isInactive={isInactive} />
      </Touchable>
      {isPickingTime && (
        <TimeDialog
          title={title}
          initialTime={time}
          onSave={saveTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  belowTitle: { marginLeft: ICON_ROW_INSET - spacing.card },
  time: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  switch: { justifyContent: 'center' },
});
