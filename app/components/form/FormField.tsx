import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { ControlProps } from './Field';

interface Props<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  children: (field: Omit<ControlProps<FieldPathValue<Values, Name>>, 'label'>) => ReactElement;
}

/** Binds one control to a form, so that a keystroke renders only that control. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: Props<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  });
}
