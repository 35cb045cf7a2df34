import type { ReactElement } from 'react';
import { AppProviders } from './components/AppProviders';
import { EmptyState } from './components/EmptyState';
import { Text } from './components/Text';
import { missingSettingNames } from './settings';

export function MissingSettingsApp(): ReactElement {
  return (
    <AppProviders>
      <EmptyState
        icon="construct-outline"
        headingLevel={1}
        title="Waystamp is not set up"
        message="Build it again with these settings:"
      >
        {missingSettingNames.map((name) => (
          <Text key={name} variant="caption" strong>
            {name}
          </Text>
        ))}
      </EmptyState>
    </AppProviders>
  );
}
