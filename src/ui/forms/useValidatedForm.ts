import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod';

import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { announceText } from '@/providers/announceText';
import { useAdapters } from '@/providers/StoreProvider';

/** Options for `setValue` that treat the change as if the user had typed it. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true } as const;

export interface ValidatedFormOptions<Values extends FieldValues, Output> {
  /** Lists the fields in screen order, which decides the error that receives the focus. */
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** A rejection shows an error toast, and the form keeps its input. */
  save: (output: Output) => Promise<void>;
}

export interface ValidatedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves valid input once, or focuses the first invalid field, which scrolls it into view. */
  submitForm: () => Promise<void>;
}

export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  save,
}: ValidatedFormOptions<Values, Output>): ValidatedForm<Values, Output> {
  const adapters = useAdapters();
  const isSavedRef = useRef(false);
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
    // Focusing the input that already has the focus would not scroll to it.
    Keyboard.dismiss();
    form.setFocus(firstIssue.path.join('.') as Path<Values>);
    announceText(firstIssue.message);
  }

  async function saveOnce(output: Output): Promise<void> {
    if (isSavedRef.current) return;
    await save(output);
    isSavedRef.current = true;
  }

  const submitForm = useAsyncHandler(() => form.handleSubmit(saveOnce, focusFirstError)());
  return { form, submitForm };
}
