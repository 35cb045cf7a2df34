import { STATUSES, type Status, type Trip } from '@waystamp/domain/records';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { createId } from '../../data/createId';
import { useTrips } from '../../data/hooks/items';
import { useCurrentUser } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FirstSteps } from '../admin/FirstSteps';
import { PagedList } from '../common/PagedList';
import { TabHeader } from '../common/ScreenHeader';
import { StatusChips } from '../items/StatusChips';
import { HomeCounts } from './HomeCounts';
import { TripRow } from './TripRow';
import { UpcomingTripCard } from './UpcomingTripCard';

const renderTripRow = (trip: Trip): ReactElement => <TripRow trip={trip} />;

function NewTripButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="New trip"
      icon="add"
      onPress={() => navigation.navigate('NewTrip', { id: createId() })}
    />
  );
}

function NoTrips({ status }: { status: Status | undefined }): ReactElement {
  if (status) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={`No ${status} trips`}
        message="Choose All to see your other trips."
      />
    );
  }
  return (
    <EmptyState
      icon="airplane-outline"
      title="No trips yet"
      message="Ask for approval before you book. Expenses go on an approved trip."
    >
      <NewTripButton />
    </EmptyState>
  );
}

export function TripsScreen(): ReactElement {
  const user = useCurrentUser();
  const [status, setStatus] = useState<Status>();
  const trips = useTrips({ status });
  const hasNoTrips = status === undefined && trips.status === 'ready' && trips.items.length === 0;
  return (
    <PagedList
      list={trips}
      renderItem={renderTripRow}
      initialRowCount={6}
      emptyState={<NoTrips status={status} />}
      header={
        <>
          <TabHeader title="Trips">{!hasNoTrips && <NewTripButton />}</TabHeader>
          <HomeCounts />
          {user.role === 'admin' && <FirstSteps />}
          <UpcomingTripCard />
          {!hasNoTrips && (
            <ChipBar>
              <StatusChips statuses={STATUSES} selected={status} onSelect={setStatus} />
            </ChipBar>
          )}
        </>
      }
    />
  );
}
