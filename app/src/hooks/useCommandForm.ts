import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import type { Failure } from '../api';
import { useLeaveGuard, useToast } from '../components';
import { useProblemText } from '../locales';

interface CommandFormOptions<Input extends FieldValues, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** May ask a question first, and resolve to undefined to stop. */
  save(values: NoInfer<Output>): Promise<Saved | Failure | undefined>;
  onSaved?(result: NoInfer<Saved>, values: NoInfer<Output>): unknown;
  /** Whether leaving the screen with changes asks first. */
  guard?: boolean;
}

/** react-hook-form on one of the domain's schemas. A refusal goes on its field, and what was typed stays. */
export function useCommandForm<Input extends FieldValues, Output, Saved extends { ok: true }>({
  schema,
  defaultValues,
  save,
  onSaved,
  guard = true,
}: CommandFormOptions<Input, Output, Saved>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const toast = useToast();
  const problemText = useProblemText();
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard({ isDirty: guard && isDirty, isSubmitting });
  // `isSubmitting` arrives a render late, which a double tap can beat.
  const running = useRef(false);

  async function commit(values: Output) {
    const result = await save(values);
    if (!result) return;
    if (result.ok) {
      form.reset(form.getValues(), { keepValues: true });
      await onSaved?.(result, values);
      return;
    }
    const { field } = result.problem;
    const message = problemText(result.problem);
    if (field && field in form.getValues())
      form.setError(field as Path<Input>, { message }, { shouldFocus: true });
    else toast.error(message);
  }

  async function submit() {
    if (running.current) return;
    running.current = true;
    await form
      .handleSubmit(commit)()
      .finally(() => (running.current = false));
  }

  return { ...form, submit, busy: isSubmitting };
}
