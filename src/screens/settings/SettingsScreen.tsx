import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useServices } from '../../containers/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { SyncStatusCard } from '../../containers/sync/SyncStatusCard';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { TransferRows } from '../transfer/TransferRows';
import { BackupSection } from './BackupSection';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';
import { ThemeSection } from './ThemeSection';

type SheetName = 'name' | 'password' | 'signOut' | 'deletion';

export function SettingsScreen(): ReactElement | null {
  const { appVersion } = useServices();
  const account = useAppSelector((state) => state.session.account);
  const refreshControl = useSyncRefreshControl();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!account) return null;

  return (
    <AppScreen title={translate('common.tabs.Settings')}>
      <ScrollContent refreshControl={refreshControl}>
        <ProfileCard account={account} onPress={() => setOpenSheet('name')} />
        <Section title={translate('settings.sections.sync')}>
          <SyncStatusCard />
        </Section>
        <BackupSection />
        <Section title={translate('settings.sections.transfer')}>
          <TransferRows />
        </Section>
        <ThemeSection />
        <Section title={translate('settings.sections.account')}>
          <ListCard>
            <ListRow
              title={translate('settings.password.change')}
              leading={<IconTile name="lock-outline" />}
              onPress={() => setOpenSheet('password')}
            />
            <ListRow
              title={translate('settings.signOut.action')}
              leading={<IconTile name="logout" />}
              onPress={() => setOpenSheet('signOut')}
            />
            <ListRow
              title={translate('settings.deletion.action')}
              titleColor="errorText"
              leading={<IconTile name="account-remove-outline" isDanger />}
              onPress={() => setOpenSheet('deletion')}
            />
          </ListCard>
        </Section>
        <AppText variant="small" color="textMuted" align="center">
          {translate('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
      {openSheet === 'name' && <NameSheet displayName={account.displayName} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && (
        <DeleteAccountSheet email={account.email} onClose={closeSheet} />
      )}
    </AppScreen>
  );
}
