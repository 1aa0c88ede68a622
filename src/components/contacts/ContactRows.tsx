import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ICON_ROW_INSET } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useLinks } from '@/hooks/useLinks';
import { buildTelUrl } from '@/lib/contacts/buildTelUrl';
import type { Contacts } from '@/lib/feed/types';

interface ContactRowProps {
  icon: IconName;
  text: string;
  actionLabel: string;
  /** Null shows `text` without an action. */
  url: string | null;
}

/** Adds zero-width spaces, so that a long e-mail address wraps between its parts. */
function addBreakOpportunities(text: string): string {
  return text.replace(/[@.]/g, '\u200B$&');
}

function ContactRow({ icon, text, actionLabel, url }: ContactRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const { openLink } = useLinks();

  if (url === null) {
    return <ListRow icon={icon} title={text} titleVariant="label" />;
  }
  return (
    <ListRow
      icon={icon}
      title={addBreakOpportunities(text)}
      titleVariant={isLargeText ? 'smallLabel' : 'label'}
      subtitle={isLargeText ? actionLabel : undefined}
      aria-label={`${actionLabel} ${text}`}
      trailing={
        !isLargeText && (
          <AppText variant="label" color="primary">
            {actionLabel}
          </AppText>
        )
      }
      onPress={() => openLink(url)}
    />
  );
}

export function ContactRows({ phones, emails }: Pick<Contacts, 'phones' | 'emails'>): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <RowGroup dividerInset={isLargeText ? spacing.card : ICON_ROW_INSET}>
      {phones.map((phone) => (
        <ContactRow
          key={phone}
          icon="phone-outline"
          text={phone}
          actionLabel="Call"
          url={buildTelUrl(phone)}
        />
      ))}
      {emails.map((email) => (
        <ContactRow
          key={email}
          icon="email-outline"
          text={email}
          actionLabel="Write"
          url={`mailto:${email}`}
        />
      ))}
    </RowGroup>
  );
}
