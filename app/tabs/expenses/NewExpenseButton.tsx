import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { createId } from '../../data/createId';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NewExpenseButton({
  label,
  tripId,
}: {
  label: string;
  tripId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label={label}
      icon="add"
      onPress={() => navigation.navigate('NewExpense', { id: createId(), tripId })}
    />
  );
}
