import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { Picture } from '@/components/ui/Picture';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import type { PuzzlePicture } from '@/hooks/puzzle/usePuzzlePictures';
import { formatDuration } from '@/lib/text/format';

export const COMPLETION_TITLE = 'The church stands again';

interface PuzzleResultProps {
  picture: PuzzlePicture;
  /** Set when the game became the record. */
  newBestTimeSec: number | undefined;
}

/** The finished picture with its caption. Unlike the board, it is not cropped to a square. */
export function PuzzleResult({ picture, newBestTimeSec }: PuzzleResultProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <SurfaceCard isAccented>
      <Picture
        source={picture.source}
        alt={picture.title}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(Math.max(1, source.width / source.height))}
        style={{ aspectRatio }}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="barTitle" align="center">
          {COMPLETION_TITLE}
        </AppText>
        <OrnamentDivider />
        {picture.caption ? (
          <AppText
            variant="rubric"
            color="onSurfaceVariant"
            align="center"
            maxScale={maxTextScales.caption}
          >
            {picture.caption}
          </AppText>
        ) : null}
        {newBestTimeSec !== undefined && (
          <Badge icon="star-four-points" label={`New best · ${formatDuration(newBestTimeSec)}`} />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
