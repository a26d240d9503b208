export { MaterialPickerScreen as default } from '@/ui/materials/MaterialPickerScreen';
