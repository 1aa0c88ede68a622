import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConfessionLock } from '@/context/ConfessionLockContext';

/** The top bar's padlock and the sheet that it opens. */
export function LockButton(): ReactElement {
  const { isEnabled, changeEnabled, lockNotes } = useConfessionLock();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleChange(shouldEnable: boolean): void {
    // The sheet would hide the toast that reports a failed save.
    setIsSheetVisible(false);
    changeEnabled(shouldEnable);
  }

  return (
    <>
      <IconButton
        icon={isEnabled ? 'lock-outline' : 'lock-open-variant-outline'}
        label={isEnabled ? 'Lock is on' : 'Lock is off'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet title="Lock" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <SurfaceCard>
          <SwitchRow
            title="Lock my notes"
            subtitle="Asks for your fingerprint, face or passcode each time you come back."
            isOn={isEnabled}
            onChange={handleChange}
          />
        </SurfaceCard>
        {isEnabled && <PillButton icon="lock-outline" label="Lock now" onPress={lockNotes} />}
      </BottomSheet>
    </>
  );
}
