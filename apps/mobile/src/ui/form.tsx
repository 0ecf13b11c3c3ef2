import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@smart-lock/api';
import { messageOf } from '@smart-lock/app-core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { Input, type InputProps } from './field';
import { Switch, type ToggleProps } from './toggles';

export type Form<Values extends FieldValues, Output = Values> = UseFormReturn<Values, unknown, Output> & {
  /** The fields that show their own errors. */
  textFields: Set<string>;
  submit: () => Promise<void>;
};

interface FormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: Output) => unknown;
}

/** A form checked by the API's own schema. The server's refusal lands on the field that it names. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [textFields] = useState(() => new Set<string>());
  const send = async (values: Output): Promise<void> => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field =
        error instanceof ApiError && error.field && textFields.has(error.field) ? error.field : 'root';
      form.setError(field as Path<Values>, { message: messageOf(error) }, { shouldFocus: true });
    }
  };
  const { isSubmitting } = form.formState;
  const submit = async (): Promise<void> => {
    if (!isSubmitting) await form.handleSubmit(send)();
  };
  return { ...form, textFields, submit };
}

interface Bound<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  name: Path<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  next,
  ...props
}: Bound<Values, Output> &
  InputProps & {
    /** The field that Enter moves to. Without one, Enter submits the form. */
    next?: Path<Values>;
  }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const { textFields } = form;
  useEffect(() => {
    textFields.add(name);
    return () => void textFields.delete(name);
  }, [textFields, name]);
  return (
    <Input
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      blurOnSubmit={false}
      onSubmitEditing={() => (next ? form.setFocus(next) : form.submit())}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: Bound<Values, Output> & Omit<ToggleProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <Switch {...props} value={Boolean(field.value)} onChange={field.onChange} />;
}

/** The form's main button, with any failure that belongs to no field shown above it. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  ...props
}: { form: Form<Values, Output> } & ButtonProps): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isHidden = Object.keys(errors).some((field) => !form.textFields.has(field));
  const failure = errors.root?.message ?? (isHidden ? 'Something above needs fixing first.' : undefined);
  return (
    <>
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      <Button kind="primary" busy={isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
