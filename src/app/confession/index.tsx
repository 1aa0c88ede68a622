export { ConfessionScreen as default } from '@/components/confession/ConfessionScreen';
