import { useState, type ReactElement } from 'react';
import type { ControlProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import type { Option } from './searchOptions';

export interface SelectControlProps extends Omit<ControlProps<string>, 'value'> {
  value: string | null;
}

interface Props extends SelectControlProps {
  options: readonly Option[];
  /** Shown for a value that is not among the options, such as a disabled category. */
  fallbackText?: string;
  helpText?: string;
  allowsNewOption?: boolean;
  onLoadMore?: () => void;
}

export function SelectField({
  value,
  onChange,
  options,
  fallbackText,
  allowsNewOption,
  onLoadMore,
  ...fieldProps
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.id === value)?.label ?? fallbackText;
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={valueText}
        icon="chevron-down"
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedIds={[value]}
          allowsNewOption={allowsNewOption}
          onLoadMore={onLoadMore}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
