export { FeeRulesScreen as default } from '@/ui/fees/FeeRulesScreen';
