export { SalesExportScreen as default } from '@/ui/exports/SalesExportScreen';
