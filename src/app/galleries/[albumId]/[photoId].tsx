import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoScreen } from '@/components/galleries/PhotoScreen';

export default function PhotoRoute(): ReactElement {
  const { albumId, photoId } = useLocalSearchParams<{ albumId: string; photoId: string }>();
  return (
    <>
      {/* The iOS back gesture would compete with the swipe to the previous photo. */}
      <Stack.Screen options={{ animation: 'fade', gestureEnabled: false }} />
      <PhotoScreen albumId={albumId} photoId={photoId} />
    </>
  );
}
