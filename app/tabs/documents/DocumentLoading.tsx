import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column } from '../../components/Stack';
import { useColors } from '../../theme/useColors';

export function DocumentLoading({ label = 'Loading document' }: { label?: string }): ReactElement {
  return (
    <Column flex={1} alignItems="center" justifyContent="center">
      <ActivityIndicator aria-label={label} color={useColors()['color-muted']} />
    </Column>
  );
}
