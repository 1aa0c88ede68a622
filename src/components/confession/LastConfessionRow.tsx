import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import {
  useConfessionSettings,
  useSaveLastConfessionDate,
} from '@/hooks/confession/useConfessionSettings';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate, type IsoDate } from '@/lib/calendar/dates';
import { formatLastConfession } from '@/lib/confession/labels';

export function LastConfessionRow(): ReactElement {
  const today = useToday();
  const lastDate = useConfessionSettings().data?.lastConfessionDate;
  const saveLastConfessionDate = useSaveLastConfessionDate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseDate(date: IsoDate | null): void {
    setIsSheetVisible(false);
    saveLastConfessionDate(date);
  }

  return (
    <>
      <ListRow
        icon="calendar-check-outline"
        title="Last confession"
        subtitle={lastDate ? formatLastConfession(lastDate, today) : 'No date kept'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Last confession"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText color="onSurfaceVariant">
          The date is kept when you clear your notes, in case the priest asks. You can also set it
          here.
        </AppText>
        <PillButton label="I confessed today" onPress={() => chooseDate(today)} />
        <PillButton
          variant="outline"
          label="I confessed yesterday"
          onPress={() => chooseDate(addDaysToDate(today, -1))}
        />
        {lastDate ? (
          <PillButton
            variant="dangerText"
            label="Forget the date"
            onPress={() => chooseDate(null)}
          />
        ) : null}
      </BottomSheet>
    </>
  );
}
