export { MonasteryScreen as default } from '@/components/monastery/MonasteryScreen';
