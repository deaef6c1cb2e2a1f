export { BulletinArchivePage as default } from '@/ui/text/products/BulletinArchivePage';
