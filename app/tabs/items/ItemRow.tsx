import type { Item } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDraftState } from '../../data/hooks/drafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DETAIL_ROUTES } from '../../navigation/routes';
import type { ColorName } from '../../theme/colors';
import { formatItemAmount } from './itemLabels';
import { STATUS_STYLES } from './statusStyles';

interface Props {
  item: Item;
  icon: IconName;
  title: string;
  subtitle: string;
  warning?: string;
  /** Runs before the detail opens. */
  onOpen?: () => void;
}

function RowNote({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ColorName;
  text: string;
}): ReactElement {
  return (
    <Row width="100%" gap="xs">
      <Icon name={icon} size={13} color={color} />
      <Text variant="label" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

/** One of the user's own trips or expenses in a list. */
export function ItemRow({ item, icon, title, subtitle, warning, onOpen }: Props): ReactElement {
  const navigation = useAppNavigation();
  const draftState = useDraftState(item.item_type, item.id);
  const amountText = formatItemAmount(item);
  const warningText = draftState.conflict ? 'Choose a version' : warning;
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {amountText !== undefined && (
            <Text strong tabular>
              {amountText}
            </Text>
          )}
          <Badge {...STATUS_STYLES[item.status]} />
        </>
      }
      onPress={() => {
        onOpen?.();
        navigation.navigate(DETAIL_ROUTES[item.item_type], { id: item.id });
      }}
    >
      {warningText !== undefined && (
        <RowNote icon="alert-circle-outline" color="warning" text={warningText} />
      )}
      {isEditable(item.status) && draftState.location === 'device' && (
        <RowNote icon="phone-portrait-outline" color="color-muted" text="Only on this device" />
      )}
    </ListRow>
  );
}
