import { canReview } from '@waystamp/domain/routing';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCategories, useFirstUsers } from '../../data/hooks/directory';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface StepProps {
  icon: IconName;
  title: string;
  hint: string;
  isDone: boolean;
  onPress: () => void;
}

function Step({ icon, title, hint, isDone, onPress }: StepProps): ReactElement {
  return (
    <ListRow
      leading={isDone ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon={icon} />}
      title={title}
      subtitle={isDone ? 'Done' : hint}
      trailing={<Icon name="chevron-forward" size={16} color="color-muted" />}
      onPress={onPress}
    />
  );
}

/** Guides a new organization's administrator, until the first employee exists. */
export function FirstSteps(): ReactElement | null {
  const navigation = useAppNavigation();
  const users = useFirstUsers();
  const categories = useCategories().items;
  const isNewOrganization =
    users.status === 'ready' &&
    !users.hasMore &&
    users.items.every(({ role }) => role !== 'employee');
  if (!isNewOrganization) return null;
  return (
    <Section title="First steps">
      <RowGroup>
        <Step
          icon="pricetags-outline"
          title="Set daily limits"
          hint="Check the expense categories"
          isDone={categories.some((category) => category.daily_limit !== null)}
          onPress={() => navigation.navigate('Categories')}
        />
        <Step
          icon="checkmark-done-outline"
          title="Add an approver"
          hint="They decide trips and expenses"
          isDone={users.items.filter(canReview).length > 1}
          onPress={() => navigation.navigate('NewUser', { role: 'approver' })}
        />
        <Step
          icon="people-outline"
          title="Add your employees"
          hint="Each gets a welcome email"
          isDone={false}
          onPress={() => navigation.navigate('NewUser')}
        />
      </RowGroup>
    </Section>
  );
}
