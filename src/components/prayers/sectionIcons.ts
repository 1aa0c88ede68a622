import type { IconName } from '@/components/ui/Icon';
import type { SectionId } from '@/content/prayers/catalog';

export const SECTION_ICONS: Record<SectionId, IconName> = {
  morning: 'weather-sunset-up',
  evening: 'weather-night',
  'before-communion': 'orthodox-cross',
  'after-communion': 'white-balance-sunny',
  'canon-repentance': 'water-outline',
  'canon-theotokos': 'star-four-points-outline',
  'canon-guardian-angel': 'shield-cross-outline',
  'akathist-theotokos': 'flower-outline',
  'paschal-hours': 'bell-outline',
  'paschal-canon': 'egg-easter',
  departed: 'candle',
  occasions: 'barley',
};
