export { DonateScreen as default } from '@/components/donate/DonateScreen';
