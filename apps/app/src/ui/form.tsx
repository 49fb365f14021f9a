import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldPathValue, type FieldValues, useController } from 'react-hook-form';
import { AmountField, type AmountFieldProps } from './amount-field';
import { Choice, type ChoiceProps } from './choice';
import { DateField, type DateFieldProps } from './date-field';
import { Field, type FieldProps } from './field';
import { Select, type SelectProps } from './select';
import { useCommonStrings } from './strings';
import { Toggle, type ToggleProps } from './toggle';

interface Binding<Values extends FieldValues, Name extends FieldPath<Values>> {
  readonly control: Control<Values, unknown, FieldValues>;
  readonly name: Name;
  /** `required` and `validate` serve a form without a resolver. */
  readonly required?: boolean;
  /** Returns the sentence that says what is wrong, or nothing. */
  readonly validate?: (value: FieldPathValue<Values, Name>, values: Values) => string | undefined;
}

type Bound<Props, Values extends FieldValues, Name extends FieldPath<Values>> = Omit<Props, 'value' | 'onChange'> &
  Binding<Values, Name>;

function isBlank(value: unknown): boolean {
  return value === undefined || value === null || String(value).trim() === '';
}

function useBinding<Values extends FieldValues, Name extends FieldPath<Values>, Rest extends object>({
  control,
  name,
  required,
  validate,
  ...rest
}: Binding<Values, Name> & Rest) {
  const t = useCommonStrings();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value, values) => (required && isBlank(value) ? t('required') : validate?.(value, values)) },
  });
  return {
    rest,
    value: field.value ?? undefined,
    // The form reads undefined as "back to the default", so an emptied field is null.
    onChange: (value: unknown) => field.onChange(value ?? null),
    error: fieldState.error?.message,
    input: { onBlur: field.onBlur, ref: field.ref },
  };
}

export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Bound<FieldProps, Values, Name>,
): ReactElement {
  const { rest, input, value, ...bound } = useBinding<Values, Name, typeof props>(props);
  return <Field {...rest} {...input} {...bound} label={props.label} value={value ?? ''} />;
}

/** Holds öre, or null when empty. */
export function FormAmountField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Bound<AmountFieldProps, Values, Name>,
): ReactElement {
  const { rest, input, ...bound } = useBinding<Values, Name, typeof props>(props);
  return <AmountField {...rest} {...input} {...bound} label={props.label} />;
}

/** Holds an ISO date, or null when empty. */
export function FormDateField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Bound<DateFieldProps, Values, Name>,
): ReactElement {
  const { rest, input, ...bound } = useBinding<Values, Name, typeof props>(props);
  return <DateField {...rest} {...input} {...bound} label={props.label} />;
}

export function FormChoice<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Bound<ChoiceProps<FieldPathValue<Values, Name>>, Values, Name>,
): ReactElement {
  const { rest, value, onChange, error } = useBinding<Values, Name, typeof props>(props);
  return <Choice {...rest} {...{ value, onChange, error }} label={props.label} options={props.options} />;
}

export function FormSelect<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Bound<SelectProps<FieldPathValue<Values, Name>>, Values, Name>,
): ReactElement {
  const { rest, value, onChange, error } = useBinding<Values, Name, typeof props>(props);
  return <Select {...rest} {...{ value, onChange, error }} label={props.label} options={props.options} />;
}

export function FormToggle<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Bound<ToggleProps, Values, Name>,
): ReactElement {
  const { rest, value, onChange } = useBinding<Values, Name, typeof props>(props);
  return <Toggle {...rest} label={props.label} value={Boolean(value)} onChange={onChange} />;
}
