import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoteScreen } from '@/components/confession/NoteScreen';

export default function NoteRoute(): ReactElement {
  const { id, promptIndex } = useLocalSearchParams<{ id: string; promptIndex?: string }>();
  return <NoteScreen noteId={id} promptIndex={promptIndex} />;
}
