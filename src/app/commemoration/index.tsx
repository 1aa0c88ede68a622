export { CommemorationScreen as default } from '@/components/commemoration/CommemorationScreen';
