export { NewProductScreen as default } from '@/ui/productForm/NewProductScreen';
