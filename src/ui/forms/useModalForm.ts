import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useAdapters } from '@/providers/StoreProvider';
import { useShowToast, type ToastMessage } from '@/providers/ToastProvider';

import {
  useValidatedForm,
  type ValidatedForm,
  type ValidatedFormOptions,
} from './useValidatedForm';

interface ModalFormOptions<Values extends FieldValues, Output> extends Omit<
  ValidatedFormOptions<Values, Output>,
  'save'
> {
  /** Can resolve to a toast to show after the screen closes. */
  save: (output: Output) => Promise<ToastMessage | void>;
}

interface ModalForm<Values extends FieldValues, Output> extends ValidatedForm<Values, Output> {
  hasUnsavedChanges: boolean;
  /** Closes the screen without asking about unsaved changes. */
  closeForm: () => void;
}

/** A form that is a whole route: it closes after saving, and asks before discarding input. */
export function useModalForm<Values extends FieldValues, Output>({
  save,
  ...formOptions
}: ModalFormOptions<Values, Output>): ModalForm<Values, Output> {
  const adapters = useAdapters();
  const showToast = useShowToast();

  // An earlier toast's Undo could revert the data that the form was filled from.
  useEffect(() => showToast(null), [showToast]);

  async function saveAndClose(output: Output): Promise<void> {
    const toast = await save(output);
    closeForm();
    if (toast) showToast(toast);
    else adapters.playHaptic('success');
  }

  const { form, submitForm } = useValidatedForm({ ...formOptions, save: saveAndClose });
  const hasUnsavedChanges = form.formState.isDirty;
  const closeForm = useUnsavedChangesGuard(hasUnsavedChanges);

  return { form, submitForm, hasUnsavedChanges, closeForm };
}
