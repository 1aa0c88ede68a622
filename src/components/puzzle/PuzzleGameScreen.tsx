import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { usePuzzlePictures } from '@/hooks/puzzle/usePuzzlePictures';
import type { GridSize } from '@/lib/puzzle/game';

import { PuzzleRound } from './PuzzleRound';

interface PuzzleGameScreenProps {
  photoId: string;
  gridSize: GridSize;
}

export function PuzzleGameScreen({ photoId, gridSize }: PuzzleGameScreenProps): ReactElement {
  const router = useRouter();
  const pictures = usePuzzlePictures();
  const [roundIndex, setRoundIndex] = useState(0);
  const pictureIndex = pictures.findIndex(({ id }) => id === photoId);
  const picture = pictures[pictureIndex];
  const nextPicture = pictures[(pictureIndex + 1) % pictures.length];

  if (!picture) {
    return (
      <NotFoundScreen
        title="This picture is not here"
        message="The monastery may have removed it. Choose another one."
      />
    );
  }
  return (
    <PuzzleRound
      key={`${photoId}/${gridSize}/${roundIndex}`}
      picture={picture}
      gridSize={gridSize}
      onRestart={() => setRoundIndex(roundIndex + 1)}
      onNextPicture={() => router.setParams({ photoId: nextPicture?.id })}
    />
  );
}
