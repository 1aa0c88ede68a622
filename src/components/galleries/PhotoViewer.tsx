import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeProvider';
import type { Photo } from '@/lib/feed/types';
import type { PhotoPagerHandle } from '@/lib/services/photoPager';

import { PhotoViewerBars } from './PhotoViewerBars';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  /** Read once, so that a feed refresh does not renumber the pages. */
  initialPhotos: Photo[];
  initialIndex: number;
}

export function PhotoViewer({ initialPhotos, initialIndex }: PhotoViewerProps): ReactElement {
  const { PhotoPager } = useServices();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const pagerRef = useRef<PhotoPagerHandle>(null);
  const [photos] = useState(initialPhotos);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areBarsVisible, setAreBarsVisible] = useState(true);

  function renderPage(index: number): ReactElement | undefined {
    const photo = photos[index];
    const isCurrent = index === currentIndex;
    return (
      photo && (
        <View aria-hidden={!isCurrent} style={styles.fill}>
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            label={photo.caption || `Photo ${index + 1}`}
            viewport={{ width, height }}
            isZoomed={isZoomed && isCurrent}
            onZoomChange={setIsZoomed}
            onSingleTap={() => setAreBarsVisible((isVisible) => !isVisible)}
          />
        </View>
      )
    );
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style="light" />}
      <PhotoPager
        ref={pagerRef}
        pageCount={photos.length}
        initialIndex={initialIndex}
        isSwipeEnabled={!isZoomed}
        renderPage={renderPage}
        onPageChange={(index) => {
          setCurrentIndex(index);
          setIsZoomed(false);
        }}
      />
      {areBarsVisible && (
        <PhotoViewerBars
          photos={photos}
          currentIndex={currentIndex}
          onSelect={(index) => pagerRef.current?.showPage(index)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
