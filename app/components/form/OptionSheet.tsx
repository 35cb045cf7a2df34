import { isSameName, normalizeLine } from '@waystamp/domain/text';
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { pressableRowStyle, rowLayout } from '../ListRow';
import { Pressable } from '../Pressable';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { Text } from '../Text';
import { WINDOWING } from '../VirtualList';
import { SearchField } from './SearchField';
import { createOptionSearch, type Option } from './searchOptions';

interface Props {
  title: string;
  options: readonly Option[];
  selectedIds: readonly (string | null)[];
  onSelect: (id: string) => void;
  onClose: () => void;
  allowsMultiple?: boolean;
  /** Offers the search text as a new option, whose id is that text. */
  allowsNewOption?: boolean;
  /** Requests the next page of options. A search requests every page. */
  onLoadMore?: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export function OptionSheet({
  title,
  options,
  selectedIds,
  onSelect,
  onClose,
  allowsMultiple = false,
  allowsNewOption = false,
  onLoadMore,
}: Props): ReactElement {
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(() => createOptionSearch(options), [options]);
  const newName = normalizeLine(query);
  const isSearching = newName !== '';

  useEffect(() => {
    if (isSearching) onLoadMore?.();
  }, [isSearching, onLoadMore, options.length]);

  function selectOption(option: Option | undefined): void {
    if (!option) return;
    onSelect(option.id);
    if (allowsMultiple) setQuery('');
    else onClose();
  }

  function renderOption(option: Option): ReactElement {
    return (
      <OptionRow
        option={option}
        role={allowsMultiple ? 'checkbox' : 'radio'}
        isSelected={selectedIds.includes(option.id)}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH && !allowsNewOption && !allowsMultiple) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>
          {options.map((option) => (
            <Fragment key={option.id}>{renderOption(option)}</Fragment>
          ))}
          {options.length === 0 && (
            <Text muted padding="lg">
              Nothing to choose from yet.
            </Text>
          )}
        </RowGroup>
      </Sheet>
    );
  }

  const matches = searchOptions(query);
  if (allowsNewOption && isSearching && !options.some(({ label }) => isSameName(label, newName))) {
    matches.push({ id: newName, label: `Add “${newName}”` });
  }
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <Column paddingHorizontal="lg" paddingVertical="sm">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={allowsNewOption ? 'Search, or type a new name' : 'Search'}
          autoFocus={isWide}
          onSubmitEditing={() => selectOption(isSearching ? matches[0] : undefined)}
        />
      </Column>
      <FlatList
        {...WINDOWING}
        data={matches}
        keyExtractor={(option) => option.id}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        onEndReached={onLoadMore}
        ListEmptyComponent={
          <Text muted padding="lg">
            Nothing matches. Check the spelling.
          </Text>
        }
      />
      {allowsMultiple && (
        <Column padding="lg">
          <Button label="Done" onPress={onClose} />
        </Column>
      )}
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, role, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      {...rowLayout}
      {...pressableRowStyle}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Column flex={1}>
        <Text variant="control" strong={isSelected} numberOfLines={1}>
          {option.label}
        </Text>
        {option.description !== undefined && (
          <Text variant="caption" muted numberOfLines={1}>
            {option.description}
          </Text>
        )}
      </Column>
      {isSelected && <Icon name="checkmark" />}
    </Pressable>
  );
}
