import type { Item } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EDITOR_ROUTES } from '../../navigation/routes';

export function EditFooter({ item }: { item: Item }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenFooter>
      <Button
        label="Edit"
        icon="create-outline"
        onPress={() => navigation.navigate(EDITOR_ROUTES[item.item_type], { id: item.id })}
      />
    </ScreenFooter>
  );
}
