export { NewExpenseScreen as default } from '@/ui/expenses/NewExpenseScreen';
