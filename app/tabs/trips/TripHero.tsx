import { Theme } from '@tamagui/core';
import { formatTripDates } from '@waystamp/domain/formatDates';
import type { Trip } from '@waystamp/domain/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { Heading } from '../../components/Heading';
import { Pressable } from '../../components/Pressable';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../data/hooks/session';
import { joinDetails } from '../../messages/joinDetails';
import { Stamp } from './Stamp';

interface Props extends PropsWithChildren {
  trip: Trip;
  /** The small line above the city. */
  overline: string | undefined;
  /** A pressable card belongs to a list and truncates its text. */
  onPress?: () => void;
}

/** The dark card that heads a trip. Its content uses the dark theme in both colour schemes. */
export function TripHero({ trip, overline, onPress, children }: Props): ReactElement {
  const today = useToday();
  const numberOfLines = onPress ? 1 : undefined;
  const summary = (
    <>
      <Row alignItems="flex-end" flexWrap="wrap-reverse" gap="sm">
        <Column flexGrow={1} maxWidth="100%">
          {overline !== undefined && (
            <Text variant="caption" muted>
              {overline}
            </Text>
          )}
          <Heading level={onPress ? undefined : 2} numberOfLines={numberOfLines}>
            {trip.dest_city.trim() || 'No destination yet'}
          </Heading>
        </Column>
        <Stamp status={trip.status} />
      </Row>
      <Text variant="caption" muted numberOfLines={onPress && 2}>
        {joinDetails(trip.purpose, formatTripDates(trip, today))}
      </Text>
    </>
  );
  return (
    <Column padding={18} borderRadius="card" backgroundColor="hero">
      <Theme name="onDark">
        <Column gap="md">
          {onPress ? (
            <Pressable borderRadius={4} onPress={onPress}>
              {summary}
            </Pressable>
          ) : (
            <Column>{summary}</Column>
          )}
          {children}
        </Column>
      </Theme>
    </Column>
  );
}
