import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import type { IsoDate } from '@/lib/calendar/dates';
import { formatDayMonthYear, formatWeekday } from '@/lib/calendar/formatDate';
import { listMemorialDays } from '@/lib/commemoration/memorialDays';
import type { NameForm } from '@/lib/commemoration/nameForm';
import { logRejection } from '@/lib/logError';

import { MemorialDayList } from './MemorialDayList';

const DATE_INPUTS = [
  { field: 'day', label: 'Day', placeholder: '1–31' },
  { field: 'month', label: 'Month', placeholder: '1–12' },
  { field: 'year', label: 'Year', placeholder: 'YYYY' },
] as const;

interface ReposeFieldsProps {
  form: NameForm;
  /** The date that `form.dateFields` holds, when it is complete and valid. */
  reposeDate: IsoDate | null;
  today: IsoDate;
  error: string | undefined;
  onChange: (changes: Partial<NameForm>) => void;
}

export function ReposeFields(props: ReposeFieldsProps): ReactElement {
  const { form, reposeDate, today, error, onChange } = props;
  const { permission, requestPermission } = useNotificationPermission();
  const hint = reposeDate
    ? `${formatWeekday(reposeDate)} ${formatDayMonthYear(reposeDate)}`
    : 'With a date, the list shows the memorial days.';

  function setHasReminders(hasReminders: boolean): void {
    onChange({ hasReminders });
    if (hasReminders) {
      logRejection('Requesting the notification permission', requestPermission());
    }
  }

  return (
    <>
      <SurfaceCard isPadded style={styles.card}>
        <View>
          <AppText role="heading" variant="label" style={styles.text}>
            Date of repose (optional)
          </AppText>
          <AdaptiveRow>
            {DATE_INPUTS.map(({ field, label, placeholder }) => (
              <TextField
                key={field}
                label={label}
                placeholder={placeholder}
                inputMode="numeric"
                value={form.dateFields[field]}
                onChangeText={(text) =>
                  onChange({ dateFields: { ...form.dateFields, [field]: text } })
                }
              />
            ))}
          </AdaptiveRow>
        </View>
        <AppText
          aria-live="polite"
          variant="caption"
          color={error ? 'rubric' : 'onSurfaceVariant'}
          style={styles.text}
        >
          {error ?? hint}
        </AppText>
        {reposeDate && <MemorialDayList days={listMemorialDays(reposeDate, today)} today={today} />}
      </SurfaceCard>
      {reposeDate && (
        <SurfaceCard>
          <SwitchRow
            icon="bell-outline"
            title="Remind me"
            subtitle="On the eve of each day"
            isOn={form.hasReminders}
            isInactive={permission === 'denied'}
            onChange={setHasReminders}
          />
        </SurfaceCard>
      )}
      {reposeDate && form.hasReminders && <PermissionNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
});
