import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeBannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** Makes the banner a button. */
  onPress?: () => void;
}

export function NoticeBanner({
  icon,
  title,
  message,
  tone = 'primary',
  onPress,
}: NoticeBannerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONES[tone];
  const bannerStyle = [
    styles.banner,
    {
      backgroundColor: colors[background],
      borderColor: tone === 'primary' ? colors.primaryOutline : colors.divider,
    },
  ];
  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={22} color={foreground} />}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </View>
      {onPress && !isLargeText && <Icon name="chevron-right" color={foreground} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

export function OfflineBanner(): ReactElement {
  return <NoticeBanner icon="cloud-off-outline" title="Offline — showing saved items" />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
