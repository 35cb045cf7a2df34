import type { ContentOf, ItemType } from '@waystamp/domain/records';
import { findLengthErrors } from '@waystamp/domain/validation';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { createResolver, type FormErrors } from '../../components/form/createResolver';
import { useCommands } from '../../data/hooks/session';

interface Options<Type extends ItemType, Values> {
  itemType: Type;
  id: string;
  initialValues: Values;
  /** Must be referentially stable. */
  toContent: (values: Values) => ContentOf<Type>;
  validate: (values: Values) => FormErrors;
}

export interface DraftEditor<Values extends FieldValues> {
  itemType: ItemType;
  id: string;
  form: UseFormReturn<Values>;
  saveDraft: () => Promise<void>;
}

/** A form whose every change is saved on the device. A form without changes creates no draft. */
export function useDraftEditor<Type extends ItemType, Values extends FieldValues>({
  itemType,
  id,
  initialValues,
  toContent,
  validate,
}: Options<Type, Values>): DraftEditor<Values> {
  const commands = useCommands();
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: createResolver(validate),
  });

  useEffect(() => commands.beginEditing(itemType, id), [commands, itemType, id]);

  useEffect(() => {
    function handleChange({ values }: { values: Values }): void {
      const content = toContent(values);
      // The editor shows a failed save through `useDraftState().hasSaveFailed`.
      commands.saveDraft(itemType, id, content).catch(() => undefined);

      // Rules span fields, so any change can fix a shown error. Excess length shows at once.
      const lengthErrors = findLengthErrors(content);
      const namesToValidate = (Object.keys(values) as FieldPath<Values>[]).filter(
        (name) => name in lengthErrors || form.getFieldState(name).invalid,
      );
      if (namesToValidate.length > 0) void form.trigger(namesToValidate);
    }
    return form.subscribe({ formState: { values: true }, callback: handleChange });
  }, [commands, form, itemType, id, toContent]);

  return {
    itemType,
    id,
    form,
    saveDraft: () => commands.saveDraft(itemType, id, toContent(form.getValues())),
  };
}
