export { ToolsSheet as default } from '@/ui/menu/ToolsSheet';
