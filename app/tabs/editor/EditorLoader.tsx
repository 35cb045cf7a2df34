import { useIsFocused } from '@react-navigation/native';
import type { ItemOf, ItemType } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useDraftState } from '../../data/hooks/drafts';
import { useItem } from '../../data/hooks/items';
import { useCurrentUser } from '../../data/hooks/session';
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
  const userId = useCurrentUser().id;
  const { conflict, location } = useDraftState(itemType, id);

  // A new item's address may name a draft that only the server still holds. Such a record
  // replaces the blank form; one that typing in this form has created does not.
  const [initialItem, setInitialItem] = useState(record);
  const [hasSeenRecord, setHasSeenRecord] = useState(record !== undefined);
  if (record && !hasSeenRecord) {
    setHasSeenRecord(true);
    if (!isNew || location === 'server') setInitialItem(record);
  }

  const canEdit = !record || (record.owner_id === userId && isEditable(record.status));
  const shouldLeave = isFocused && !canEdit && !conflict;
  useEffect(() => {
    const detailRoute: 'Trip' | 'Expense' = DETAIL_ROUTES[itemType];
    if (shouldLeave) navigation.popTo(detailRoute, { id });
  }, [shouldLeave, navigation, itemType, id]);

  // Each keystroke changes `record`; the memo keeps that from rendering the whole form.
  const hasForm = isNew || initialItem !== undefined;
  const form = useMemo(
    () => hasForm && renderForm(initialItem),
    [hasForm, initialItem, renderForm],
  );
  if (!form) return <UnloadedScreen title={title} status={status} />;
  return <Fragment key={initialItem?.id}>{form}</Fragment>;
}
