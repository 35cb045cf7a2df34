import type { Role } from '@waystamp/domain/records';
import type { IconName } from '../../components/Icon';

export const ROLE_STYLES: Record<Role, { label: string; icon: IconName }> = {
  employee: { label: 'Employee', icon: 'person-outline' },
  approver: { label: 'Approver', icon: 'checkmark-done-outline' },
  admin: { label: 'Admin', icon: 'shield-outline' },
};
