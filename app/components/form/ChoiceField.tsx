import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { Row } from '../Stack';
import { Field, type ControlProps } from './Field';

interface Props<Value extends string> extends ControlProps<Value> {
  choices: Record<Value, { label: string; icon?: IconName }>;
  helpText?: string;
}

/** One of a few choices, all visible as chips. */
export function ChoiceField<Value extends string>({
  label,
  value,
  onChange,
  choices,
  helpText,
  error,
}: Props<Value>): ReactElement {
  return (
    <Field label={label} helpText={helpText} error={error}>
      <Row role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="sm" marginVertical={-4}>
        {(Object.keys(choices) as Value[]).map((choice) => (
          <Chip
            key={choice}
            role="radio"
            {...choices[choice]}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
    </Field>
  );
}
