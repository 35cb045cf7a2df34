import { Children, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScaledLength } from '../../hooks/useScaledLength';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export interface Focusable {
  focus: () => void;
}

/** The props that every form control takes. */
export interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Lets the form focus its first invalid control. */
  ref?: Ref<Focusable>;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  /** Muted text after the label, such as "optional". */
  labelNote?: string;
  helpText?: string;
  error?: string;
  /** The id of the message element, for the control's `aria-describedby`. */
  messageId?: string;
}

export function Field({
  label,
  labelNote,
  helpText,
  error,
  messageId,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row columnGap="xs" flexWrap="wrap">
        <Text variant="caption" strong>
          {label}
        </Text>
        {labelNote !== undefined && (
          <Text variant="caption" muted>
            {labelNote}
          </Text>
        )}
      </Row>
      {children}
      {error !== undefined && (
        <Text id={messageId} role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && helpText !== undefined && (
        <Text id={messageId} variant="caption" muted>
          {helpText}
        </Text>
      )}
    </Column>
  );
}

/** Lays fields side by side, and stacks them when large text leaves no room. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const minFieldWidth = useScaledLength(150);
  return (
    <Row alignItems="flex-start" flexWrap="wrap" gap="md">
      {Children.map(children, (field) => (
        <Column flexGrow={1} flexShrink={1} flexBasis={minFieldWidth}>
          {field}
        </Column>
      ))}
    </Row>
  );
}
