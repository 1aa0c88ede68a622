import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { PillButton } from '@/components/ui/PillButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { spacing } from '@/constants/layout';
import { useMonasteryImage } from '@/hooks/feed/useMonasteryImage';
import { useLinks } from '@/hooks/useLinks';

interface AddressCardProps {
  name: string;
  addresses: string[];
}

export function AddressCard({ name, addresses }: AddressCardProps): ReactElement {
  const image = useMonasteryImage();
  const { openMap } = useLinks();

  return (
    <SurfaceCard>
      <Picture source={image} contentPosition={{ top: '15%' }} style={styles.picture} />
      <View style={styles.content}>
        <AppText role="heading" variant="barTitle">
          {name}
        </AppText>
        {addresses.map((address, index) => (
          <View key={address} style={[styles.address, index > 0 && styles.furtherAddress]}>
            <AppText color="onSurfaceVariant">{address}</AppText>
            <PillButton
              variant={index === 0 ? 'primary' : 'tonal'}
              icon="map-marker-outline"
              label="Open in maps"
              aria-label={`Open in maps: ${address}`}
              onPress={() => openMap(address)}
            />
          </View>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.3 },
  content: { padding: spacing.card, paddingTop: 10 },
  address: { gap: 10 },
  furtherAddress: { marginTop: spacing.lg },
});
