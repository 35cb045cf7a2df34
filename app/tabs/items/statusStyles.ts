import type { Status } from '@waystamp/domain/records';
import type { BadgeProps } from '../../components/Badge';

export const STATUS_STYLES: Record<Status, BadgeProps> = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'neutral' },
  submitted: { label: 'Submitted', icon: 'time-outline', tone: 'info' },
  approved: { label: 'Approved', icon: 'checkmark', tone: 'success' },
  returned: { label: 'Returned', icon: 'arrow-undo-outline', tone: 'warning' },
  rejected: { label: 'Rejected', icon: 'close', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'ban-outline', tone: 'neutral' },
};
