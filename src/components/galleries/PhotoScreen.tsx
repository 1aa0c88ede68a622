import { type ReactElement, useState } from 'react';

import { MissingFeed } from '@/components/feed/MissingFeed';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { NightSurface } from '@/context/ThemeProvider';
import { useFeed } from '@/hooks/feed/useFeed';
import { useAlbums } from '@/hooks/galleries/useAlbums';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PhotoViewer } from './PhotoViewer';

interface PhotoScreenProps {
  albumId: string;
  photoId: string;
}

export function PhotoScreen({ albumId, photoId }: PhotoScreenProps): ReactElement {
  const feed = useFeed();
  // A connection that drops or returns must not change the pages under the user's finger.
  const [wasOnlineAtMount] = useState(useIsOnline());
  const feedAlbums = feed?.albums.filter(({ id }) => id === albumId) ?? [];
  const { albums, isChecking } = useAlbums(feedAlbums, wasOnlineAtMount);
  const photos = albums[0]?.photos ?? [];
  const photoIndex = photos.findIndex(({ id }) => id === photoId);

  if (!feed || isChecking) {
    return (
      <Screen>
        <TopBar title="Photo" />
        <ScreenScroll>{!feed && <MissingFeed subject="The photo" />}</ScreenScroll>
      </Screen>
    );
  }
  if (photoIndex === -1) {
    return (
      <NotFoundScreen
        title="This photo is not here"
        message={
          wasOnlineAtMount
            ? 'The monastery may have removed it.'
            : 'Connect to the internet to see it.'
        }
      />
    );
  }
  return (
    <NightSurface>
      <PhotoViewer key={photoId} initialPhotos={photos} initialIndex={photoIndex} />
    </NightSurface>
  );
}
