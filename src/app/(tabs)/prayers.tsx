export { PrayersScreen as default } from '@/components/prayers/PrayersScreen';
