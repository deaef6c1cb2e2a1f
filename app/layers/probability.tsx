export { ProbabilityOptions as default } from '@/ui/features/probability/ProbabilityOptions';
