import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useCommands } from '../../data/hooks/session';
import type { RecordState } from '../../data/hooks/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  status: RecordState<unknown>['status'];
}

/** Stands in for data that is not on screen, and says why. */
export function LoadState({ status }: Props): ReactElement | null {
  const commands = useCommands();
  const refresh = useAsyncAction(() => commands.refresh());
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return <Skeleton />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Needs connection"
          message="This is not on your device yet. It loads when you are back online."
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon="help-outline"
          title="No longer available"
          message="It was removed, or you no longer have access to it."
        />
      );
    case 'error':
      return (
        <EmptyState icon="alert-outline" title="Could not load" message="Nothing is lost.">
          <Button
            label="Try again"
            variant="outlined"
            isBusy={refresh.isPending}
            onPress={refresh.run}
          />
        </EmptyState>
      );
  }
}

export function UnloadedScreen({ title, status }: Props & { title: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenContent>
        <LoadState status={status} />
      </ScreenContent>
    </Screen>
  );
}
