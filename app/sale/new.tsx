export { ProductPickerScreen as default } from '@/ui/sales/ProductPickerScreen';
