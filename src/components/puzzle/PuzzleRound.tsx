import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { usePuzzleGame } from '@/hooks/puzzle/usePuzzleGame';
import type { PuzzlePicture } from '@/hooks/puzzle/usePuzzlePictures';
import { usePuzzleRecord, useSaveRecord } from '@/hooks/puzzle/usePuzzleRecords';
import { formatGridSize, type GridSize, isGameComplete } from '@/lib/puzzle/game';

import { GameInProgress } from './GameInProgress';
import { COMPLETION_TITLE, PuzzleResult } from './PuzzleResult';
import { PuzzleStats } from './PuzzleStats';

interface PuzzleRoundProps {
  picture: PuzzlePicture;
  gridSize: GridSize;
  onRestart: () => void;
  onNextPicture: () => void;
}

interface Confirmation {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** One game, from the shuffle to the result. */
export function PuzzleRound({
  picture,
  gridSize,
  onRestart,
  onNextPicture,
}: PuzzleRoundProps): ReactElement {
  const navigation = useNavigation();
  const puzzleGame = usePuzzleGame(gridSize);
  const record = usePuzzleRecord(picture.id, gridSize);
  const { mutate: saveRecord, data: isNewRecord } = useSaveRecord();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const { game } = puzzleGame;
  const isComplete = isGameComplete(game);
  const hasProgress = !isComplete && game.tray.length < gridSize * gridSize;
  const timeSec = Math.floor(game.elapsedMs / 1000);

  useEffect(() => {
    if (isComplete) {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(COMPLETION_TITLE);
      saveRecord({
        photoId: picture.id,
        grid: gridSize,
        bestTimeSec: timeSec,
        bestMoves: game.moveCount,
      });
    }
  }, [game.moveCount, gridSize, isComplete, picture.id, saveRecord, timeSec]);

  usePreventRemove(hasProgress, ({ data }) =>
    setConfirmation({
      title: 'Leave this puzzle?',
      confirmLabel: 'Leave',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  function requestRestart(): void {
    if (hasProgress) {
      setConfirmation({ title: 'Start again?', confirmLabel: 'Restart', onConfirm: onRestart });
    } else {
      onRestart();
    }
  }

  const stats = <PuzzleStats game={game} bestTimeSec={record?.bestTimeSec} />;

  return (
    <Screen>
      <TopBar title={`${picture.title} · ${formatGridSize(gridSize).replaceAll(' ', '\u00A0')}`}>
        {!isComplete && <IconButton icon="restart" label="Start again" onPress={requestRestart} />}
      </TopBar>
      {isComplete ? (
        <ScreenScroll>
          {stats}
          <PuzzleResult picture={picture} newBestTimeSec={isNewRecord ? timeSec : undefined} />
          <AdaptiveRow>
            <PillButton variant="outline" label="Play again" onPress={onRestart} />
            <PillButton label="Next picture" onPress={onNextPicture} />
          </AdaptiveRow>
        </ScreenScroll>
      ) : (
        <GameInProgress source={picture.source} gridSize={gridSize} puzzleGame={puzzleGame}>
          {stats}
        </GameInProgress>
      )}
      {confirmation && (
        <ConfirmDialog
          isVisible
          title={confirmation.title}
          message="The pieces that you have placed will not be kept."
          confirmLabel={confirmation.confirmLabel}
          cancelLabel="Stay"
          onConfirm={() => {
            setConfirmation(null);
            confirmation.onConfirm();
          }}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}
