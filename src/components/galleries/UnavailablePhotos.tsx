import type { ReactElement, ReactNode } from 'react';

import { OfflineFooter } from '@/components/ui/OfflineFooter';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { Album } from '@/lib/feed/types';

interface UnavailablePhotosProps {
  feedAlbums: Album[];
  /** The part of `feedAlbums` that the screen lists. */
  albums: Album[];
  isChecking: boolean;
}

function countPhotos(albums: Album[]): number {
  return albums.reduce((count, album) => count + album.photos.length, 0);
}

function NoSavedPhotos(): ReactElement {
  return (
    <PlaceholderCard
      icon="cloud-off-outline"
      title="No saved photos"
      message="Photos that you open stay on this phone for a while. Connect to the internet to see them all."
    />
  );
}

/** The end of a list of albums or photos: what is missing from it while offline, if anything. */
export function UnavailablePhotos({
  feedAlbums,
  albums,
  isChecking,
}: UnavailablePhotosProps): ReactNode {
  const unavailableCount = countPhotos(feedAlbums) - countPhotos(albums);

  if (isChecking) {
    return <SkeletonRows rowCount={2} />;
  }
  if (unavailableCount === 0) {
    return null;
  }
  if (albums.length === 0) {
    return <NoSavedPhotos />;
  }
  return <OfflineFooter hiddenCount={unavailableCount} itemName="photo" />;
}
