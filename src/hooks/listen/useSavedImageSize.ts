import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { IMAGE_DIRECTORY } from '@/lib/feed/savedImages';
import { sumSizeBytes } from '@/lib/listen/tracks';

/** The bytes of the pictures that the app keeps for offline use, measured on each mount. */
export function useSavedImageSize(): number | undefined {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['savedImageSize'],
    queryFn: async () => sumSizeBytes(await fileStore.listFiles(IMAGE_DIRECTORY)),
    staleTime: 0,
  }).data;
}
