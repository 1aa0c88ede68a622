import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { RaisedInitialText } from '@/components/ui/RaisedInitialText';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';

export function AboutTranslationScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="About this translation" />
      <ScreenScroll contentContainerStyle={styles.content}>
        <NoticeBanner
          icon="information-outline"
          title="Not yet reviewed by clergy"
          message="If a word troubles you, ask your priest, and follow the book that he gives you."
        />
        <RaisedInitialText
          variant="article"
          text="These prayers are model-translated from Church Slavonic: a computer language model put them into English, unabridged, from the traditional Russian prayer book."
        />
        <AppText variant="article">
          The prayers that most people know by heart, such as the Our Father and the Creed, keep
          their familiar words. The psalms are numbered as in the Septuagint.
        </AppText>
        <AppText variant="article">
          Directions in red italics are not read aloud. From Pascha to Pentecost the text changes by
          itself, and a note at the top says why.
        </AppText>
        <OrnamentDivider />
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          The Slavonic text comes from the transcription of the molitvoslov-ebooks project.
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
