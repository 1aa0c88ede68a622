export { CanonsScreen as default } from '@/components/prayers/CanonsScreen';
