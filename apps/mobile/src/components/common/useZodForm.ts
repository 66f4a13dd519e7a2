import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, fieldErrorMap } from '@loadgate/shared';
import { useEffect } from 'react';
import { useForm, type FieldValues, type Path, type UseFormProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { errorMessage } from './api-failure';

/** A form checked by the schema that the server uses too, with every error translated and beside its field. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<Input, unknown, Output>, 'resolver'>,
) {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    ...options,
    resolver: zodResolver(schema, { error: fieldErrorMap(t) }),
  });

  // Why the last save failed is old news once the user starts to put it right.
  const { watch, clearErrors } = form;
  const failed = !!form.formState.errors.root;
  useEffect(
    () => (failed ? watch((_, { type }) => type === 'change' && clearErrors('root')).unsubscribe : undefined),
    [failed, watch, clearErrors],
  );

  const showFailure = (error: unknown) => {
    for (const [name, message] of Object.entries(error instanceof ApiError ? error.fields : {})) {
      // The server names fields of the same schema.
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    }
    form.setError('root', { message: errorMessage(t, error) });
  };

  /** Makes the handler of a Save button. What `save` throws shows in the form, and nothing typed is lost. */
  const submit = (save: (values: Output) => unknown) => () =>
    form.handleSubmit(
      async (values) => {
        try {
          await save(values);
        } catch (error) {
          showFailure(error);
        }
      },
      () => form.setError('root', { message: t('ui.invalid.form') }),
    )();

  return Object.assign(form, { submit });
}
