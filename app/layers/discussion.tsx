export { DiscussionOptions as default } from '@/ui/text/discussion/DiscussionOptions';
