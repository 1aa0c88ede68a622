import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PuzzleGameScreen } from '@/components/puzzle/PuzzleGameScreen';
import { parseGridSize } from '@/lib/puzzle/game';

export default function PuzzleGameRoute(): ReactElement {
  const { photoId, grid } = useLocalSearchParams<{ photoId: string; grid?: string }>();
  return (
    <>
      {/* The iOS back gesture would compete with dragging a piece to the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PuzzleGameScreen photoId={photoId} gridSize={parseGridSize(grid)} />
    </>
  );
}
