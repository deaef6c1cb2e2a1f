export { StatementOptions as default } from '@/ui/text/statement/StatementOptions';
