import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { LoadFailureCard } from '@/components/ui/LoadFailureCard';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { useEraseNotes } from '@/hooks/confession/useConfessionNotes';
import { ConfessionStoreError } from '@/lib/services/confessionStore';

interface StoreFailureCardProps {
  error: Error;
  onRetry: () => void;
}

export function StoreFailureCard({ error, onRetry }: StoreFailureCardProps): ReactElement {
  const eraseNotes = useEraseNotes(onRetry);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  if (!(error instanceof ConfessionStoreError)) {
    return <LoadFailureCard title="Your notes did not open" onRetry={onRetry} />;
  }
  if (error.reason === 'unprotected') {
    return (
      <PlaceholderCard
        icon="shield-alert-outline"
        title="Notes cannot be kept private here"
        message="The app could not protect notes on this phone, so it will not store any. You can still read the prompts. Updating the app may help."
      >
        <PillButton icon="refresh" label="Retry" onPress={onRetry} />
      </PlaceholderCard>
    );
  }
  return (
    <PlaceholderCard
      icon="key-alert-outline"
      title="Your earlier notes cannot be read"
      message="Their key is no longer on this phone, which can happen after it is restored or replaced. No one else can read them either."
    >
      <PillButton label="Start afresh" onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Erase the earlier notes?"
        message="They will be removed from this phone so that you can write new ones. This cannot be undone."
        confirmLabel="Erase"
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => {
          setIsDialogVisible(false);
          eraseNotes();
        }}
      />
    </PlaceholderCard>
  );
}
