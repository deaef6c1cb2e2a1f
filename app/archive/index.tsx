export { ArchivePage as default } from '@/ui/archive/ArchivePage';
