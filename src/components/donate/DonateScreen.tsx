import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FeedRefreshControl } from '@/components/feed/FeedRefreshControl';
import { MissingFeed } from '@/components/feed/MissingFeed';
import { ScreenWithTabBar } from '@/components/navigation/ScreenWithTabBar';
import { AppText } from '@/components/ui/AppText';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { PillButton } from '@/components/ui/PillButton';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/constants/layout';
import { useFeed } from '@/hooks/feed/useFeed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLinks } from '@/hooks/useLinks';
import { getHostName, listBankDetails } from '@/lib/donate/donationDetails';
import type { Donate } from '@/lib/feed/types';

import { BankDetails } from './BankDetails';
import { LampHero } from './LampHero';

function GiveOnline({ payUrl }: { payUrl: string }): ReactElement {
  const { openInBrowser } = useLinks();
  const isOnline = useIsOnline();

  return (
    <>
      <PillButton icon="open-in-new" label="Give online" onPress={() => openInBrowser(payUrl)} />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {isOnline
          ? `Opens ${getHostName(payUrl) ?? 'the payment page'} in your browser`
          : 'You are offline. The payment page needs a connection.'}
      </AppText>
    </>
  );
}

function DonationOptions({ donate }: { donate: Donate }): ReactElement {
  const router = useRouter();
  const purpose = donate.text.trim();
  const payUrl = donate.payUrl.trim();
  const bankDetails = listBankDetails(donate);

  return (
    <>
      <LampHero />
      {purpose !== '' && (
        <AppText variant="article" style={styles.purpose}>
          {purpose}
        </AppText>
      )}
      {payUrl !== '' && <GiveOnline payUrl={payUrl} />}
      {bankDetails.length > 0 && (
        <>
          <SectionLabel title={payUrl ? 'Or by bank transfer' : 'By bank transfer'} />
          <BankDetails details={bankDetails} />
        </>
      )}
      {payUrl === '' && bankDetails.length === 0 ? (
        <PlaceholderCard
          icon="hand-heart-outline"
          title="No donation details yet"
          message="The monastery will gladly tell you how you can help."
        >
          <PillButton label="See contacts" onPress={() => router.navigate('/contacts')} />
        </PlaceholderCard>
      ) : (
        <OrnamentDivider />
      )}
    </>
  );
}

export function DonateScreen(): ReactElement {
  const feed = useFeed();

  return (
    <ScreenWithTabBar activeTab="monastery">
      <TopBar title="Donate" />
      <ScreenScroll refreshControl={<FeedRefreshControl />}>
        {feed ? (
          <DonationOptions donate={feed.donate} />
        ) : (
          <MissingFeed subject="The donation details" />
        )}
      </ScreenScroll>
    </ScreenWithTabBar>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: spacing.xs },
});
