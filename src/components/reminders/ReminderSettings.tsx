import type { ReactElement } from 'react';

import { ICON_ROW_INSET } from '@/components/ui/Divider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/context/SettingsProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useEnableReminder } from '@/hooks/reminders/useEnableReminder';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { FEAST_EVE_TIME, FEAST_TIME } from '@/lib/reminders/buildSchedule';
import { PRAYER_REMINDERS } from '@/lib/reminders/prayerReminders';

import { DeliveryNotice } from './DeliveryNotice';
import { PrayerTimeRow } from './PrayerTimeRow';

export function ReminderSettings(): ReactElement {
  const { isLargeText } = useTheme();
  const { settings, updateSettings } = useSettings();
  const enableReminder = useEnableReminder();
  const isInactive = useNotificationPermission().permission !== 'granted';
  const { morningAlert, eveningAlert, feastAlerts, feastEveAlerts } = settings;

  return (
    <>
      <SectionLabel title="Reminders" />
      {(morningAlert || eveningAlert || feastAlerts) && <DeliveryNotice />}
      <RowGroup dividerInset={isLargeText ? 0 : ICON_ROW_INSET}>
        {PRAYER_REMINDERS.map((reminder) => (
          <PrayerTimeRow key={reminder.id} reminder={reminder} isInactive={isInactive} />
        ))}
        <SwitchRow
          icon="bell-outline"
          title="Feast notifications"
          subtitle={`At ${FEAST_TIME} on the day`}
          isOn={feastAlerts}
          isInactive={isInactive}
          onChange={(isOn) =>
            isOn ? enableReminder({ feastAlerts: true }) : updateSettings({ feastAlerts: false })
          }
        />
        {feastAlerts && (
          <SwitchRow
            icon="candle"
            title="Also on the eve"
            subtitle={`At ${FEAST_EVE_TIME}, before the vigil`}
            isOn={feastEveAlerts}
            isInactive={isInactive}
            onChange={(isOn) => updateSettings({ feastEveAlerts: isOn })}
          />
        )}
      </RowGroup>
    </>
  );
}
