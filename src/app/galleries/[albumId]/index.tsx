import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlbumScreen } from '@/components/galleries/AlbumScreen';

export default function AlbumRoute(): ReactElement {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  return <AlbumScreen albumId={albumId} />;
}
