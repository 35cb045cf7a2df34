import { createContext, use, type ReactElement } from 'react';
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

/** While true, controls ignore changes but keep their focus. */
export const FormLockContext = createContext(false);

/** Binds one control to a form, so that a keystroke renders only that control. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: Props<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isLocked = use(FormLockContext);
  return children({
    value: field.value,
    onChange: (value) => {
      if (!isLocked) field.onChange(value);
    },
    ref: field.ref,
    error: fieldState.error?.message,
  });
}
