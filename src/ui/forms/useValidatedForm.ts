import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type * as z from 'zod';

import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { useAdapters } from '@/providers/StoreProvider';

export interface ValidatedFormOptions<Values extends FieldValues, Output> {
  /** Lists the fields in screen order, which decides the error that receives the focus. */
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** A rejection shows an error toast, and the form keeps its input. */
  save: (output: Output) => Promise<void>;
}

export interface ValidatedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves valid input, or focuses the first invalid field, which scrolls it into view. */
  submitForm: () => Promise<void>;
}

export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  save,
}: ValidatedFormOptions<Values, Output>): ValidatedForm<Values, Output> {
  const adapters = useAdapters();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    // The default follows registration order, in which rows added later come last.
    shouldFocusError: false,
  });

  function focusFirstError(): void {
    adapters.playHaptic('error');
    const firstIssue = schema.safeParse(form.getValues()).error?.issues[0];
    if (!firstIssue) return;
    form.setFocus(firstIssue.path.join('.') as Path<Values>);
    AccessibilityInfo.announceForAccessibility(firstIssue.message);
  }

  const submitForm = useAsyncHandler(() => form.handleSubmit(save, focusFirstError)());
  return { form, submitForm };
}
