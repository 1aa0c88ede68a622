import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

const SECTIONS = {
  prayers: { label: 'Prayers', icon: 'book-open-page-variant-outline', href: '/prayers' },
  calendar: { label: 'Calendar', icon: 'calendar-month-outline', href: '/calendar' },
  choir: { label: 'Choir', icon: 'music-clef-treble', href: '/listen?collection=choir' },
  galleries: { label: 'Galleries', icon: 'image-multiple-outline', href: '/galleries' },
  monastery: { label: 'About the monastery', icon: 'dome', href: '/monastery' },
  requests: { label: 'Requests', icon: 'candle', href: '/requests/new' },
  commemoration: {
    label: 'My commemoration list',
    icon: 'notebook-outline',
    href: '/commemoration',
  },
  confession: { label: 'My confession', icon: 'shield-lock-outline', href: '/confession' },
  puzzle: { label: 'Puzzle', icon: 'puzzle-outline', href: '/puzzle' },
  donate: { label: 'Donate', icon: 'hand-heart-outline', href: '/donate' },
  contacts: { label: 'Contacts', icon: 'map-marker-outline', href: '/contacts' },
  settings: { label: 'Settings', icon: 'cog-outline', href: '/settings' },
} satisfies Record<string, { label: string; icon: IconName; href: Href }>;

type SectionId = keyof typeof SECTIONS;

const ALL_SECTION_IDS = Object.keys(SECTIONS) as SectionId[];

// The width of "commemoration", the longest word on a tile, at a text scale of 1.
const LONGEST_WORD_WIDTH = 110;
// The gutters, padding and icon around the label of a tile that has a row to itself.
const SINGLE_COLUMN_MARGINS = 96;
const TWO_COLUMN_MARGINS = 164;

export function SectionTiles({
  sectionIds = ALL_SECTION_IDS,
}: {
  sectionIds?: SectionId[];
}): ReactElement {
  const router = useRouter();
  const { isLargeText, textScale } = useTheme();
  const { width } = useWindowDimensions();
  const labelWidth = LONGEST_WORD_WIDTH * textScale;
  const hasTwoColumns = !isLargeText && width >= TWO_COLUMN_MARGINS + 2 * labelWidth;
  const hasIcons = width >= SINGLE_COLUMN_MARGINS + labelWidth;

  return (
    <View style={styles.grid}>
      {sectionIds.map((sectionId) => {
        const { label, icon, href } = SECTIONS[sectionId];
        return (
          <SurfaceCard
            key={sectionId}
            aria-label={label}
            onPress={() => router.navigate(href)}
            style={[styles.tile, { flexBasis: hasTwoColumns ? '40%' : '100%' }]}
          >
            {hasIcons && <IconSquare icon={icon} size={36} />}
            <AppText variant="smallLabel" style={styles.label}>
              {label}
            </AppText>
          </SurfaceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
