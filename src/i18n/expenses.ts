export const expenseStrings = {
  add: 'Add expense',
  emptyTitle: 'No expenses yet',
  emptyMessage: 'Keep stall fees, tools and supply orders here for your year report.',
  label: 'What for',
  labelPlaceholder: 'Stall fee, pliers, wax…',
  amount: 'Amount',
  date: 'Date',
  category: 'Category',
  shortCategories: { overhead: 'Overhead', materials: 'Materials' },
  categories: {
    overhead: {
      title: 'Overhead',
      subtitle:
        'Stall fees, tools, ads and anything else that no product’s cost includes. Subtracted in the year report.',
    },
    materials: {
      title: 'Materials and packaging',
      subtitle:
        'Already counted in your product costs, so it is listed but never subtracted twice.',
    },
  },
  delete: 'Delete expense',
  deleteMessage: 'It leaves your year report. Stock and prices do not change.',
  deleted: 'Expense deleted',
};
