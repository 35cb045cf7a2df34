import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';

interface Props<Filter extends string> {
  labels: Record<Filter, string>;
  selected: Filter;
  onSelect: (filter: Filter) => void;
}

export function FilterChips<Filter extends string>({
  labels,
  selected,
  onSelect,
}: Props<Filter>): ReactElement[] {
  return (Object.keys(labels) as Filter[]).map((filter) => (
    <Chip
      key={filter}
      label={labels[filter]}
      isSelected={filter === selected}
      onPress={() => onSelect(filter)}
    />
  ));
}
