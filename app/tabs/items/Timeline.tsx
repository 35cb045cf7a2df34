import type { Item, TimelineEntry } from '@waystamp/domain/records';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCurrentUser, useToday } from '../../data/hooks/session';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDayAndTime } from '../../messages/formatInstants';
import { STATUS_STYLES } from './statusStyles';

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactElement {
  const user = useCurrentUser();
  const today = useToday();
  const { label, icon, tone } = STATUS_STYLES[TRANSITIONS[entry.action].to];
  return (
    <Row role="listitem" alignItems="stretch" gap="md">
      <Column alignItems="center" gap={2}>
        <IconTile icon={icon} tone={tone} size={28} />
        {!isLast && <Column flex={1} width={2} marginBottom={2} backgroundColor="divider" />}
      </Column>
      <Column flex={1} gap={2} paddingBottom={isLast ? 0 : 'md'}>
        <Text strong>{`${label} by ${entry.actor_id === user.id ? 'you' : entry.actor_name}`}</Text>
        <Text variant="caption" muted>
          {formatDayAndTime(entry.at, today)}
        </Text>
        {entry.comment ? (
          <Column
            marginTop="xs"
            paddingHorizontal="md"
            paddingVertical="sm"
            borderRadius="control"
            backgroundColor="background"
          >
            <Text>{entry.comment}</Text>
          </Column>
        ) : null}
      </Column>
    </Row>
  );
}

/** An item's history. A status change while it is on screen is announced. */
export function Timeline({ item }: { item: Item }): ReactElement | null {
  const [initialStatus] = useState(item.status);
  useAnnouncement(item.status === initialStatus ? undefined : STATUS_STYLES[item.status].label);
  if (item.timeline.length === 0) return null;
  return (
    <Section title="Timeline">
      <Card role="list" aria-label="Timeline" aria-live="polite" padding="lg">
        {item.timeline.map((entry, index) => (
          <TimelineRow key={entry.id} entry={entry} isLast={index === item.timeline.length - 1} />
        ))}
      </Card>
    </Section>
  );
}
