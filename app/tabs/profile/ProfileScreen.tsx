import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { ErrorNotice } from '../../components/Notice';
import { ScreenContent } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useCommands, useCurrentUser } from '../../data/hooks/session';
import { resetPageAddress } from '../../device/browserPage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useScaledLength } from '../../hooks/useScaledLength';
import { AdministrationLinks } from '../admin/AdministrationLinks';
import { ROLE_STYLES } from '../admin/roleStyles';
import { TabHeader } from '../common/ScreenHeader';
import { DeletionRequest } from './DeletionRequest';
import { Settings } from './Settings';

export function ProfileScreen(): ReactElement {
  const commands = useCommands();
  const user = useCurrentUser();
  const minNameWidth = useScaledLength(170);
  const signOut = useAsyncAction(async () => {
    await commands.signOut();
    resetPageAddress();
  });
  return (
    <ScreenContent>
      <TabHeader title="Profile" />
      <Row gap="md" flexWrap="wrap">
        <Avatar name={user.full_name} isLarge />
        <Column flexGrow={1} maxWidth="100%" flexBasis={minNameWidth}>
          <Heading size="section" level={2}>
            {user.full_name}
          </Heading>
          <Text variant="caption" muted>
            {user.email}
          </Text>
        </Column>
        {user.role !== 'employee' && <Badge {...ROLE_STYLES[user.role]} tone="neutral" />}
      </Row>
      <RowGroup>
        <ValueRow label="Employee number" value={user.employee_no || 'None'} />
        <ValueRow label="Department" value={user.department} />
        <ValueRow label="Manager" value={user.approver_name ?? 'None'} />
      </RowGroup>
      <Settings />
      {user.role === 'admin' && <AdministrationLinks />}
      <ErrorNotice message={signOut.errorMessage} />
      <Button
        label="Sign out"
        variant="outlined"
        isBusy={signOut.isPending}
        onPress={signOut.run}
      />
      <DeletionRequest />
    </ScreenContent>
  );
}
