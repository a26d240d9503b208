export { ShoppingScreen as default } from '@/ui/shopping/ShoppingScreen';
