import { useState, type ReactElement } from 'react';

import { useAppData } from '@/hooks/useAppData';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { commonStrings } from '@/i18n/common';
import { feeStrings } from '@/i18n/fees';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { FormScreen } from '@/ui/shell/FormScreen';

import { FeeRuleFields } from './FeeRuleFields';
import { buildFeeRuleFormValues, createFeeRuleFormSchema } from './feeRuleFormSchema';

/** Edits the rule at `ruleIndex` of `Settings.feeRules`, or adds a rule when there is none. */
export function FeeRuleScreen({ ruleIndex }: { ruleIndex?: number }): ReactElement {
  const data = useAppData();
  const actions = useActions();
  const formatter = useFormatter();
  const [initialRules] = useState(data.settings.feeRules);
  const editedRule = ruleIndex === undefined ? undefined : initialRules[ruleIndex];
  const editedPlatform = editedRule?.platform ?? '';

  const { form, submitForm, closeForm } = useModalForm({
    schema: createFeeRuleFormSchema(
      formatter,
      initialRules.filter((rule) => rule !== editedRule),
    ),
    defaultValues: buildFeeRuleFormValues(editedRule, formatter),
    async save(feeRule) {
      await actions.saveFeeRule(feeRule, editedRule?.platform);
    },
  });
  const deleteRule = useConfirmedDeletion({
    title: feeStrings.deleteTitle(editedPlatform),
    message: feeStrings.deleteMessage,
    successText: feeStrings.deleted,
    performDeletion: () => actions.deleteFeeRule(editedPlatform),
    onDeleted: closeForm,
  });

  return (
    <FormScreen
      deletion={editedRule && { label: feeStrings.delete, onPress: deleteRule }}
      actions={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <FeeRuleFields form={form} data={data} />
    </FormScreen>
  );
}
