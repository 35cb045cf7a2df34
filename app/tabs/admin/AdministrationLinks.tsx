import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AnnouncementSheet } from './AnnouncementSheet';

export function AdministrationLinks(): ReactElement {
  const navigation = useAppNavigation();
  const [isAnnouncing, setIsAnnouncing] = useState(false);
  return (
    <Section title="Administration">
      <RowGroup>
        <ValueRow
          icon="people-outline"
          label="Users"
          onPress={() => navigation.navigate('Users')}
        />
        <ValueRow
          icon="pricetags-outline"
          label="Categories"
          onPress={() => navigation.navigate('Categories')}
        />
        <ValueRow
          icon="megaphone-outline"
          label="Send announcement"
          onPress={() => setIsAnnouncing(true)}
        />
      </RowGroup>
      {isAnnouncing && <AnnouncementSheet onClose={() => setIsAnnouncing(false)} />}
    </Section>
  );
}
