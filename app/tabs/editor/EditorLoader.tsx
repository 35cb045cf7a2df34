import { useIsFocused } from '@react-navigation/native';
import type { ItemOf, ItemType } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useDraftState } from '../../data/hooks/drafts';
import { useItem } from '../../data/hooks/items';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DETAIL_ROUTES } from '../../navigation/routes';
import { UnloadedScreen } from '../common/LoadState';

interface Props<Type extends ItemType> {
  itemType: Type;
  id: string;
  title: string;
  /** A new item's form opens without waiting for the server. */
  isNew: boolean;
  /** Receives the item as it was when the editor opened. */
  children: (initialItem: ItemOf<Type> | undefined) => ReactElement | undefined;
}

/**
 * Loads an item once for its form, so that a later snapshot never replaces typed values, and
 * leaves for the detail when the item is submitted, from this device or another.
 */
export function EditorLoader<Type extends ItemType>({
  itemType,
  id,
  title,
  isNew,
  children: renderForm,
}: Props<Type>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { record, status } = useItem(itemType, id);
  const { conflict } = useDraftState(itemType, id);

  const [snapshot, setSnapshot] = useState<{ item: ItemOf<Type> | undefined }>();
  if (!snapshot && (isNew || record)) setSnapshot({ item: record });

  const shouldLeave = isFocused && record !== undefined && !isEditable(record.status) && !conflict;
  useEffect(() => {
    const detailRoute: 'Trip' | 'Expense' = DETAIL_ROUTES[itemType];
    if (shouldLeave) navigation.popTo(detailRoute, { id });
  }, [shouldLeave, navigation, itemType, id]);

  // Each keystroke changes `record`; the memo keeps that from rendering the whole form.
  const form = useMemo(() => snapshot && renderForm(snapshot.item), [snapshot, renderForm]);
  return form ?? <UnloadedScreen title={title} status={status} />;
}
