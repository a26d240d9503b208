import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FeeRuleScreen } from '@/ui/fees/FeeRuleScreen';

export default function FeeRuleRoute(): ReactElement {
  const { index } = useLocalSearchParams<{ index?: string }>();
  return <FeeRuleScreen ruleIndex={index === undefined ? undefined : Number(index)} />;
}
