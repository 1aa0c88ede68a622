import type { ReactElement } from 'react';

import { MissingFeed } from '@/components/feed/MissingFeed';
import { ScreenWithTabBar } from '@/components/navigation/ScreenWithTabBar';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useFeed } from '@/hooks/feed/useFeed';

import { PhotoGrid } from './PhotoGrid';

export function AlbumScreen({ albumId }: { albumId: string }): ReactElement {
  const feed = useFeed();
  const album = feed?.albums.find(({ id, photos }) => id === albumId && photos.length > 0);

  if (feed && !album) {
    return (
      <NotFoundScreen title="This album is not here" message="The monastery may have removed it." />
    );
  }
  return (
    <ScreenWithTabBar activeTab="monastery">
      <TopBar title="Album" />
      {album ? (
        <PhotoGrid feedAlbum={album} />
      ) : (
        <ScreenScroll>
          <MissingFeed subject="The album" />
        </ScreenScroll>
      )}
    </ScreenWithTabBar>
  );
}
