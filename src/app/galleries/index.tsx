export { GalleriesScreen as default } from '@/components/galleries/GalleriesScreen';
