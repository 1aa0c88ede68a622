import { artwork } from '@/constants/artwork';
import { useTheme } from '@/context/ThemeProvider';

import { useFeed } from './useFeed';
import { useSavedImages } from './useSavedImages';

/** The monastery's own picture once it is saved on the phone, and bundled artwork until then. */
export function useMonasteryImage(): number | string {
  const { isNight } = useTheme();
  const imageUrl = useFeed()?.monastery.imageUrl;
  const { isImageSaved, getImageUri } = useSavedImages();

  if (imageUrl && isImageSaved(imageUrl)) {
    return getImageUri(imageUrl);
  }
  return isNight ? artwork.dusk : artwork.dawn;
}
