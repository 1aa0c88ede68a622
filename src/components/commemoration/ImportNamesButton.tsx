import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import type { NameList } from '@/lib/commemoration/types';

export function ImportNamesButton({ list }: { list: NameList }): ReactElement {
  const router = useRouter();

  return (
    <PillButton
      variant="text"
      icon="content-paste"
      label="Import names"
      onPress={() => router.push(`/commemoration/import?list=${list}`)}
    />
  );
}
