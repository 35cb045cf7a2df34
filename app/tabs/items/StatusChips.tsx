import type { Status } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { STATUS_STYLES } from './statusStyles';

interface Props {
  statuses: readonly Status[];
  /** Undefined selects "All". */
  selected: Status | undefined;
  onSelect: (status: Status | undefined) => void;
}

export function StatusChips({ statuses, selected, onSelect }: Props): ReactElement[] {
  return [undefined, ...statuses].map((status) => {
    const label = status ? STATUS_STYLES[status].label : 'All';
    return (
      <Chip
        key={label}
        label={label}
        isSelected={status === selected}
        onPress={() => onSelect(status)}
      />
    );
  });
}
