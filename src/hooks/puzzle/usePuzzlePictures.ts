import { PUZZLE_DRAWINGS } from '@/content/puzzle/drawings';
import { useFeed } from '@/hooks/feed/useFeed';
import { useSavedImages } from '@/hooks/feed/useSavedImages';

export interface PuzzlePicture {
  id: string;
  source: number | string;
  title: string;
  caption: string;
}

/** The feed's photos that are saved on the phone, then the bundled drawings. */
export function usePuzzlePictures(): PuzzlePicture[] {
  const feedPhotos = useFeed()?.puzzlePhotos ?? [];
  const { isImageSaved, getImageUri } = useSavedImages();
  const savedPhotos = feedPhotos
    .filter(({ url }) => isImageSaved(url))
    .map(({ url, ...photo }) => ({ ...photo, source: getImageUri(url) }));

  return [...savedPhotos, ...PUZZLE_DRAWINGS];
}
