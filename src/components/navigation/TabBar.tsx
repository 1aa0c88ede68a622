import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/listen/MiniPlayer';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useOpenTab } from '@/hooks/useOpenTab';

const TABS: { routeName: string; href: Href; label: string; icon: IconName }[] = [
  { routeName: 'index', href: '/', label: 'Home', icon: 'home-variant-outline' },
  {
    routeName: 'prayers',
    href: '/prayers',
    label: 'Prayers',
    icon: 'book-open-page-variant-outline',
  },
  { routeName: 'calendar', href: '/calendar', label: 'Calendar', icon: 'calendar-month-outline' },
  { routeName: 'listen', href: '/listen', label: 'Listen', icon: 'headphones' },
  { routeName: 'monastery', href: '/monastery', label: 'Monastery', icon: 'dome' },
];

/** The tabs, with the mini player above them. `activeTab` is a route name in `app/(tabs)`. */
export function TabBar({ activeTab }: { activeTab: string | undefined }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();

  return (
    <View style={{ backgroundColor: colors.background }}>
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.divider,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {TABS.map(({ routeName, href, label, icon }) => {
          const isActive = routeName === activeTab;
          const color = isActive ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => openTab(href)}
              style={styles.tab}
            >
              <View
                style={[styles.indicator, isActive && { backgroundColor: colors.primaryContainer }]}
              >
                <Icon name={icon} color={color} />
              </View>
              <AppText variant="tab" color={color} numberOfLines={1} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: 3 },
});
