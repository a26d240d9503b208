import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditExpenseScreen } from '@/ui/expenses/EditExpenseScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function EditExpenseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="expenses" id={id} screen={EditExpenseScreen} />;
}
