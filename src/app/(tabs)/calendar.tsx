export { MonthScreen as default } from '@/components/calendar/MonthScreen';
