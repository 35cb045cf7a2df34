import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { useUsers } from '../../data/hooks/directory';
import { formatCount } from '../../messages/formatCount';
import { ApproverField } from './UserSelectFields';

interface Props {
  /** The approver who is being deactivated or demoted. */
  userId: string;
  value: string | null;
  onChange: (successorId: string | null) => void;
}

/** Asks who takes over an approver's people. It is empty if nobody reports to them. */
export function SuccessorField({ userId, value, onChange }: Props): ReactElement | null {
  const reportCount = useUsers().items.filter((user) => user.approver_id === userId).length;
  if (reportCount === 0) return null;
  return (
    <>
      <ApproverField
        label="Who takes over"
        excludedUserId={userId}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" muted>
        {`Your choice applies to ${formatCount(reportCount, 'person', 'people')} and their pending requests.`}
      </Text>
    </>
  );
}
