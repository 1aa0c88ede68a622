import type { ReactElement } from 'react';

import { playLightHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import type { SectionId } from '@/content/prayers/catalog';
import type { Prayer } from '@/content/prayers/types';
import { useShowToast } from '@/context/ToastProvider';
import { useBookmarkedPrayerIds, useSetBookmarked } from '@/hooks/prayers/useBookmarks';

interface BookmarkButtonProps {
  sectionId: SectionId;
  prayer: Prayer;
}

export function BookmarkButton({ sectionId, prayer }: BookmarkButtonProps): ReactElement {
  const isBookmarked = useBookmarkedPrayerIds(sectionId).includes(prayer.id);
  const { mutate: setBookmarked } = useSetBookmarked();
  const showToast = useShowToast();

  function toggleBookmark(): void {
    playLightHaptic();
    // The prayer's title may be off screen, so the toast names it.
    const text = `${isBookmarked ? 'Bookmark removed' : 'Bookmarked'}: ${prayer.title}`;
    setBookmarked(
      { sectionId, prayerId: prayer.id, isBookmarked: !isBookmarked },
      { onSuccess: () => showToast({ text }) },
    );
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'rubric' : 'onSurface'}
      label={`${isBookmarked ? 'Remove bookmark from' : 'Bookmark'} ${prayer.title}`}
      onPress={toggleBookmark}
    />
  );
}
