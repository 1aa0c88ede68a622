import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorageSettings } from '@/components/listen/StorageSettings';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AppText } from '@/components/ui/AppText';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { RaisedInitialText } from '@/components/ui/RaisedInitialText';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TopBar } from '@/components/ui/TopBar';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { formatFontScale } from '@/lib/settings/fontScale';

import { TextSizeControl } from './TextSizeControl';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactElement {
  const { colors, fontScale } = useTheme();

  return (
    <Screen>
      <TopBar title="Settings" />
      <ScreenScroll>
        <SectionLabel title="Text size" detail={formatFontScale(fontScale)} detailColor="primary" />
        <SurfaceCard isPadded>
          {/* Above the sample, so that the buttons stay under the finger as the sample grows. */}
          <TextSizeControl />
          <View
            style={[
              styles.sample,
              { backgroundColor: colors.background, borderColor: colors.divider },
            ]}
          >
            <RaisedInitialText text="Glory to Thee, our God, glory to Thee." />
          </View>
        </SurfaceCard>
        <SectionLabel title="Theme" />
        <ThemePicker />
        <ReminderSettings />
        <StorageSettings />
        <View style={styles.closing}>
          <OrnamentDivider />
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            No account. No tracking. Only the requests you send leave this phone.
          </AppText>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sample: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  closing: { gap: spacing.sm, paddingTop: spacing.md },
});
