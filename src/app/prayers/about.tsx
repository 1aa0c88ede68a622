export { AboutTranslationScreen as default } from '@/components/prayers/AboutTranslationScreen';
