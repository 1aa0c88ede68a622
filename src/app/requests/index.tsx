export { RequestHistoryScreen as default } from '@/components/requests/RequestHistoryScreen';
