import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  createGame,
  type Game,
  getElapsedMs,
  type GridSize,
  movePiece,
  pauseGame,
  resumeGame,
  rotateTray,
} from '@/lib/puzzle/game';

const TIMER_INTERVAL_MS = 250;

export interface PuzzleGame {
  game: Game;
  pause: () => void;
  resume: () => void;
  move: (piece: number, slot: number) => void;
  skipPieces: (count: number) => void;
}

// Times come from the monotonic clock: a change of the phone's clock must not set a record.

/** A game that starts on mount, and pauses when the app or the screen leaves the foreground. */
export function usePuzzleGame(gridSize: GridSize): PuzzleGame {
  const [game, setGame] = useState(() => createGame(gridSize, performance.now()));

  const updateGame = useCallback((update: (current: Game, nowMs: number) => Game) => {
    const nowMs = performance.now();
    setGame((current) => update(current, nowMs));
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') {
          updateGame(pauseGame);
        }
      });
      return () => {
        subscription.remove();
        updateGame(pauseGame);
      };
    }, [updateGame]),
  );

  return {
    game,
    pause: () => updateGame(pauseGame),
    resume: () => updateGame(resumeGame),
    move: (piece, slot) => updateGame((current, nowMs) => movePiece(current, piece, slot, nowMs)),
    skipPieces: (count) => updateGame((current) => rotateTray(current, count)),
  };
}

/** The whole seconds played. Only the calling component re-renders as they advance. */
export function useElapsedSec(game: Game): number {
  const [tickMs, setTickMs] = useState(0);
  const isRunning = game.resumedAtMs !== null;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setTickMs(performance.now()), TIMER_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  return Math.floor(getElapsedMs(game, tickMs) / 1000);
}
