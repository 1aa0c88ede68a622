import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/layout';
import { useLinks } from '@/hooks/useLinks';
import type { Contacts } from '@/lib/feed/types';

const ICON_RULES: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /video|youtu|vimeo|stream/i, icon: 'play-box-outline' },
  { pattern: /news|blog|telegram|\/t\.me\/|facebook|vk\.com/i, icon: 'message-text-outline' },
  { pattern: /photo|instagram|flickr/i, icon: 'image-outline' },
];

function chooseIcon({ label, url }: Contacts['links'][number]): IconName {
  return ICON_RULES.find(({ pattern }) => pattern.test(`${label} ${url}`))?.icon ?? 'web';
}

export function OnlineLinks({ links }: Pick<Contacts, 'links'>): ReactElement {
  const { openLink } = useLinks();

  return (
    <>
      <SectionLabel title="Online" />
      <View style={styles.links}>
        {links.map((link, index) => (
          <PillButton
            key={index}
            variant="tonal"
            icon={chooseIcon(link)}
            label={link.label}
            onPress={() => openLink(link.url)}
            style={styles.link}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
