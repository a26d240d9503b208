export { MaterialsScreen as default } from '@/ui/materials/MaterialsScreen';
