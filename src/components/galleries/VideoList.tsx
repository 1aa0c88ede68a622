import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';

import { CardListItem } from '@/components/ui/CardListItem';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStartedVideo } from '@/hooks/galleries/useStartedVideo';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Video } from '@/lib/feed/types';
import { formatCount } from '@/lib/text/format';

import { GalleryList } from './GalleryList';
import { VideoRow } from './VideoRow';
import { VideoStage } from './VideoStage';

export function VideoList({ videos: feedVideos }: { videos: Video[] }): ReactElement {
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Video>>(null);
  const { startedVideo, startVideo, markVideoFailed } = useStartedVideo();
  // Videos are streamed and never cached.
  const videos = isOnline ? feedVideos : [];
  const stageVideo = videos.find(({ id }) => id === startedVideo?.id) ?? videos[0];
  const playingVideoId = startedVideo?.hasFailed ? undefined : startedVideo?.id;

  function showVideo(video: Video): void {
    startVideo(video.id);
    listRef.current?.scrollToOffset({ offset: 0, animated: true, skipFirstItemOffset: true });
  }

  return (
    <GalleryList
      ref={listRef}
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item: video, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === videos.length - 1}>
          <VideoRow
            video={video}
            isInPlayer={video.id === playingVideoId}
            onPress={() => showVideo(video)}
          />
        </CardListItem>
      )}
      header={
        stageVideo && (
          <>
            <VideoStage
              key={stageVideo.id}
              video={stageVideo}
              isStarted={stageVideo.id === playingVideoId}
              hasFailed={startedVideo?.hasFailed ?? false}
              onError={markVideoFailed}
              onStart={() => showVideo(stageVideo)}
            />
            <SectionLabel title="All videos" detail={String(videos.length)} />
          </>
        )
      }
      ListEmptyComponent={
        feedVideos.length > 0 ? (
          <PlaceholderCard
            icon="cloud-off-outline"
            title="Videos need a connection"
            message={`${formatCount(feedVideos.length, 'video')} will appear when you are back online.`}
          />
        ) : (
          <PlaceholderCard
            icon="play-box-outline"
            title="No videos yet"
            message="The monastery’s videos will appear here. Pull down to check again."
          />
        )
      }
    />
  );
}
