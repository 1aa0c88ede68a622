import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/layout';
import { useSettings } from '@/context/SettingsProvider';
import { useShowToast } from '@/context/ToastProvider';
import { useEnableReminder } from '@/hooks/reminders/useEnableReminder';
import { useFeastChoices, useSaveFeastChoice } from '@/hooks/reminders/useFeastChoices';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import type { MonasteryFeast } from '@/lib/feed/types';
import { FEAST_TIME } from '@/lib/reminders/buildSchedule';
import { isFeastChosen } from '@/lib/reminders/feastChoices';

import { PermissionNotice } from './PermissionNotice';

export function FeastReminderRow({ feast }: { feast: MonasteryFeast }): ReactNode {
  const { feastAlerts, feastEveAlerts } = useSettings().settings;
  const choices = useFeastChoices();
  const saveChoice = useSaveFeastChoice(feast.id);
  const enableReminder = useEnableReminder();
  const { permission } = useNotificationPermission();
  const showToast = useShowToast();
  const isOn = feastAlerts && choices !== undefined && isFeastChosen(feast, choices);

  function changeChoice(isChosen: boolean): void {
    saveChoice(isChosen);
    if (!isChosen) {
      return;
    }
    // The choice would have no effect while the switch for all feasts is off.
    enableReminder({ feastAlerts: true });
    if (!feastAlerts) {
      showToast({ text: 'Feast notifications are now on. You can turn them off in Settings.' });
    }
  }

  return (
    <View>
      <SwitchRow
        icon="bell-ring-outline"
        title="Remind me"
        subtitle={`At ${FEAST_TIME} on the day${feastEveAlerts ? ', and on the eve' : ''}`}
        isOn={isOn}
        isInactive={permission !== 'granted'}
        onChange={changeChoice}
      />
      {isOn && permission === 'denied' && (
        <View style={styles.notice}>
          <PermissionNotice />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
