import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ICON_ROW_INSET } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TopBar } from '@/components/ui/TopBar';
import { useConfessionLock } from '@/context/ConfessionLockContext';
import { useTheme } from '@/context/ThemeProvider';
import { useConfessionNotes } from '@/hooks/confession/useConfessionNotes';

import { LastConfessionRow } from './LastConfessionRow';
import { LockButton } from './LockButton';
import { NoteActions } from './NoteActions';
import { NoteList } from './NoteList';
import { PromptGroups } from './PromptGroups';
import { StoreFailureCard } from './StoreFailureCard';

export function ConfessionScreen(): ReactElement {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { isAvailable: isLockAvailable } = useConfessionLock();
  const { data: notes = [], error, isPending, isSuccess, refetch } = useConfessionNotes();
  const hasNotes = isSuccess && notes.length > 0;
  const actions = hasNotes && <NoteActions noteCount={notes.length} />;

  return (
    <Screen>
      <TopBar title="My confession">{isLockAvailable && <LockButton />}</TopBar>
      <ScreenScroll>
        <NoticeBanner
          icon="shield-lock-outline"
          message="Only on this phone. Your notes are never shared or backed up."
        />
        {!isLockAvailable && (
          <NoticeBanner
            tone="rubric"
            icon="lock-open-variant-outline"
            title="This phone has no screen lock"
            message="Anyone who holds it can open these notes. Set a passcode in the phone’s settings to lock them."
          />
        )}
        <SectionLabel title="Prompts" />
        <PromptGroups notes={notes} />

        <SectionLabel title="My notes" detail={hasNotes ? String(notes.length) : undefined} />
        {isPending && <SkeletonRows rowCount={2} />}
        {error && <StoreFailureCard error={error} onRetry={() => refetch()} />}
        {isSuccess && <NoteList notes={notes} />}
        {isLargeText && actions}

        <SectionLabel title="Before you go" />
        <RowGroup dividerInset={ICON_ROW_INSET}>
          <ListRow
            icon="book-open-page-variant-outline"
            title="Prayers before confession"
            onPress={() => router.push('/prayers/occasions?prayer=before-confession')}
          />
          <ListRow
            icon="orthodox-cross"
            title="Canon of Repentance"
            onPress={() => router.push('/prayers/canon-repentance')}
          />
          <LastConfessionRow />
        </RowGroup>
      </ScreenScroll>
      {!isLargeText && actions && <ScreenFooter>{actions}</ScreenFooter>}
    </Screen>
  );
}
