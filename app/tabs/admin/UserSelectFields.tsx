import { canReview } from '@waystamp/domain/routing';
import { compareNames } from '@waystamp/domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import type { ControlProps } from '../../components/form/Field';
import { OptionSheet } from '../../components/form/OptionSheet';
import { PickerField } from '../../components/form/PickerField';
import { moveRecentFirst, type Option } from '../../components/form/searchOptions';
import { SelectField } from '../../components/form/SelectField';
import { useUsers } from '../../data/hooks/directory';
import { joinDetails } from '../../messages/joinDetails';

/** Returns the departments in use, plus `selectedNames`, which may be new. */
function useDepartmentOptions(selectedNames: readonly string[]): Option[] {
  const users = useUsers().items;
  const namesInUse = useMemo(
    () => new Set(users.flatMap((user) => [user.department, ...user.approval_scope])),
    [users],
  );
  return [...new Set([...namesInUse, ...selectedNames])]
    .filter((name) => name !== '')
    .sort(compareNames)
    .map((name) => ({ id: name, label: name }));
}

export function DepartmentField(fieldProps: ControlProps<string>): ReactElement {
  return (
    <SelectField
      {...fieldProps}
      options={useDepartmentOptions([fieldProps.value])}
      allowsNewOption
    />
  );
}

export function ScopeField({
  value,
  onChange,
  ...fieldProps
}: ControlProps<string[]>): ReactElement {
  const options = useDepartmentOptions(value);
  const [isOpen, setIsOpen] = useState(false);

  function toggleDepartment(name: string): void {
    onChange(value.includes(name) ? value.filter((other) => other !== name) : [...value, name]);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        helpText="They can decide for everyone in these departments."
        valueText={value.join(', ') || undefined}
        icon="chevron-down"
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedIds={value}
          allowsMultiple
          allowsNewOption
          onSelect={toggleDepartment}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The approvers of this many newest users are offered first. */
const RECENT_USER_COUNT = 5;

const NO_APPROVER_OPTION = {
  id: '',
  label: 'No named approver',
  description: 'Anyone whose scope holds the department',
};

interface ApproverFieldProps extends ControlProps<string | null> {
  /** Nobody can be their own approver or successor. */
  excludedUserId: string;
}

export function ApproverField({
  value,
  onChange,
  excludedUserId,
  ...fieldProps
}: ApproverFieldProps): ReactElement {
  const users = useUsers().items;
  const options = useMemo(() => {
    const reviewerOptions = users
      .filter((user) => canReview(user) && user.id !== excludedUserId)
      .map((user) => ({
        id: user.id,
        label: user.full_name,
        description: joinDetails(user.department, user.email),
      }));
    const newestUsers = [...users]
      .sort((first, second) => second.created_at - first.created_at)
      .slice(0, RECENT_USER_COUNT);
    return [
      NO_APPROVER_OPTION,
      ...moveRecentFirst(
        reviewerOptions,
        newestUsers.map((user) => user.approver_id),
      ),
    ];
  }, [users, excludedUserId]);
  return (
    <SelectField
      {...fieldProps}
      options={options}
      value={value ?? NO_APPROVER_OPTION.id}
      fallbackText={users.find((user) => user.id === value)?.full_name}
      onChange={(id) => onChange(id === NO_APPROVER_OPTION.id ? null : id)}
    />
  );
}
