import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { listSavedImageUris, type SavedImageUris } from '@/lib/feed/savedImages';
import { getFileNameForUrl } from '@/lib/files/downloadWholeFile';
import type { FileStore } from '@/lib/services/fileStore';

export const SAVED_IMAGES_KEY = ['savedImages'];

export function getSavedImagesOptions(fileStore: FileStore): UseQueryOptions<SavedImageUris> {
  return { queryKey: SAVED_IMAGES_KEY, queryFn: () => listSavedImageUris(fileStore) };
}

interface SavedImages {
  isImageSaved: (url: string) => boolean;
  /** The saved file for a feed URL, or else its address on the server. */
  getImageUri: (url: string) => string;
}

/** Article images, puzzle photos and the monastery's picture, which are kept as files. */
export function useSavedImages(): SavedImages {
  const { apiClient, fileStore } = useServices();
  const { data: uris } = useQuery(getSavedImagesOptions(fileStore));

  return {
    isImageSaved: (url) => uris?.[getFileNameForUrl(url)] !== undefined,
    getImageUri: (url) => uris?.[getFileNameForUrl(url)] ?? apiClient.resolveMediaUrl(url),
  };
}
