export { CurrencyScreen as default } from '@/ui/settings/CurrencyScreen';
