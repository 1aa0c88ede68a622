import type { ReactElement } from 'react';

import { FeedRefreshControl } from '@/components/feed/FeedRefreshControl';
import { MissingFeed } from '@/components/feed/MissingFeed';
import { ScreenWithTabBar } from '@/components/navigation/ScreenWithTabBar';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { ScreenScroll } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useFeed } from '@/hooks/feed/useFeed';
import { removeBlankContacts } from '@/lib/contacts/removeBlankContacts';
import type { ContentFeed } from '@/lib/feed/types';

import { AddressCard } from './AddressCard';
import { ContactRows } from './ContactRows';
import { OnlineLinks } from './OnlineLinks';
import { ServiceSchedule } from './ServiceSchedule';

function ContactSections({ feed }: { feed: ContentFeed }): ReactElement {
  const contacts = removeBlankContacts(feed.contacts);
  const { addresses, phones, emails, schedule, links } = contacts;
  const isEmpty = Object.values(contacts).every((field) => field.length === 0);

  return (
    <>
      <AddressCard name={feed.monastery.name || 'The monastery'} addresses={addresses} />
      {phones.length + emails.length > 0 && <ContactRows phones={phones} emails={emails} />}
      {schedule !== '' && <ServiceSchedule schedule={schedule} />}
      {links.length > 0 && <OnlineLinks links={links} />}
      {isEmpty && (
        <PlaceholderCard
          icon="map-marker-outline"
          title="No contacts yet"
          message="The address, phones and service times will appear here once the monastery adds them."
        />
      )}
    </>
  );
}

export function ContactsScreen(): ReactElement {
  const feed = useFeed();

  return (
    <ScreenWithTabBar activeTab="monastery">
      <TopBar title="Contacts" />
      <ScreenScroll refreshControl={<FeedRefreshControl />}>
        {feed ? <ContactSections feed={feed} /> : <MissingFeed subject="The contacts" />}
      </ScreenScroll>
    </ScreenWithTabBar>
  );
}
