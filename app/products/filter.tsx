export { WeakEchoSheet as default } from '@/ui/radarOptions/WeakEchoSheet';
