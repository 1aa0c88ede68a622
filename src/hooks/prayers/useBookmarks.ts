import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { type Bookmark, listBookmarks, setBookmarked } from '@/lib/prayers/bookmarks';

const QUERY_KEY = ['prayerBookmarks'];

type BookmarkChange = Bookmark & { isBookmarked: boolean };

export function useBookmarks(): UseQueryResult<Bookmark[]> {
  const { database } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => listBookmarks(database) });
}

export function useBookmarkedPrayerIds(sectionId: Bookmark['sectionId']): string[] {
  const { data: bookmarks = [] } = useBookmarks();
  return bookmarks
    .filter((bookmark) => bookmark.sectionId === sectionId)
    .map((bookmark) => bookmark.prayerId);
}

export function useSetBookmarked(): UseMutationResult<void, Error, BookmarkChange> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change: BookmarkChange) => setBookmarked(database, change, change.isBookmarked),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
