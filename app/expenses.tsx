export { ExpensesScreen as default } from '@/ui/expenses/ExpensesScreen';
