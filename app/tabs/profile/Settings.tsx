import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Hint } from '../../components/Hint';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { ValueRow } from '../../components/ValueRow';
import { useCommands, useCurrentUser, useIsOnline, useServices } from '../../data/hooks/session';
import { deviceNotifications } from '../../device/notifications';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { NEEDS_CONNECTION } from '../../messages/describeFailure';
import { CurrencySheet } from '../common/CurrencySheet';
import { storePermission, usePushPermission, usePushStore } from '../push/usePushPermission';
import { PhoneSheet } from './PhoneSheet';

export function Settings(): ReactElement {
  const commands = useCommands();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const hasGateway = useServices()?.pushGateway !== undefined;
  const { isPushAllowed } = usePushPermission();
  const isRegistrationRefused = usePushStore((state) => state.isRegistrationRefused);
  const [openSheet, setOpenSheet] = useState<'phone' | 'currency'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const currencyChange = useAsyncAction(async (code: string) => {
    await commands.updateProfile({ default_currency: code });
    showToast('Default currency saved');
  });
  const pushChange = useAsyncAction(async (isEnabled: boolean) => {
    await commands.updateProfile({ push_enabled: isEnabled });
    if (isEnabled)
      storePermission(await deviceNotifications.requestPermission({ canOpenSettings: true }));
  });

  return (
    <Section title="Settings">
      <RowGroup>
        <ValueRow
          label="Phone"
          value={user.phone ?? 'Add'}
          disabled={!isOnline}
          onPress={() => setOpenSheet('phone')}
        />
        <ValueRow
          label="Default currency"
          value={user.default_currency}
          disabled={!isOnline}
          onPress={() => setOpenSheet('currency')}
        />
        <SwitchRow
          label="Notifications"
          description={
            isPushAllowed && !(isOnline && isRegistrationRefused) ? 'Push on' : 'Push off'
          }
          value={isPushAllowed}
          disabled={!isOnline || !hasGateway}
          onChange={pushChange.run}
        />
      </RowGroup>
      {!isOnline && <Hint>{NEEDS_CONNECTION}</Hint>}
      {isOnline && !hasGateway && (
        <Hint>Your organization has not set up push. The Inbox still works.</Hint>
      )}
      <ErrorNotice message={currencyChange.errorMessage ?? pushChange.errorMessage} />
      {openSheet === 'phone' && <PhoneSheet onClose={closeSheet} />}
      {openSheet === 'currency' && (
        <CurrencySheet
          title="Default currency"
          selectedCode={user.default_currency}
          onSelect={currencyChange.run}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
