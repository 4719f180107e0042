import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { AppScreen } from '../../containers/AppScreen';
import { useServices } from '../../containers/ServicesContext';
import { SyncStatusCard } from '../../containers/sync/SyncStatusCard';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { GUEST_OWNER_ID } from '../../domain/account';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { translate } from '../../translations/translate';
import { TransferRows } from '../transfer/TransferRows';
import { BackupSection } from './BackupSection';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { GuestCard } from './GuestCard';
import { LanguageSection } from './LanguageSection';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileCard } from './ProfileCard';
import { RemoveDataSheet } from './RemoveDataSheet';
import { SignOutSheet } from './SignOutSheet';
import { ThemeSection } from './ThemeSection';
import { useTransferDecision } from './useTransferDecision';

type SheetName = 'name' | 'password' | 'signOut' | 'deletion' | 'removal';

interface SectionProps {
  onOpenSheet: (name: SheetName) => void;
}

function PrivacyRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={translate('auth.privacy.title')}
      leading={<IconTile name="shield-check-outline" />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}

function AccountSection({ onOpenSheet }: SectionProps): ReactElement {
  const hasGuestRecords = useAppSelector((state) => state.guestTransfer.status === 'declined');
  const decideTransfer = useTransferDecision();
  return (
    <Section title={translate('settings.sections.account')}>
      <ListCard>
        {hasGuestRecords && (
          <ListRow
            title={translate('settings.guest.add')}
            subtitle={translate('settings.guest.records')}
            leading={<IconTile name="cellphone" />}
            onPress={() => decideTransfer(null)}
          />
        )}
        <PrivacyRow />
        <ListRow
          title={translate('settings.password.change')}
          leading={<IconTile name="lock-outline" />}
          onPress={() => onOpenSheet('password')}
        />
        <ListRow
          title={translate('settings.signOut.action')}
          leading={<IconTile name="logout" />}
          onPress={() => onOpenSheet('signOut')}
        />
        <ListRow
          title={translate('settings.deletion.action')}
          titleColor="errorText"
          leading={<IconTile name="account-remove-outline" isDanger />}
          onPress={() => onOpenSheet('deletion')}
        />
      </ListCard>
    </Section>
  );
}

function GuestDataSection({ onOpenSheet }: SectionProps): ReactElement {
  return (
    <Section title={translate('settings.sections.data')}>
      <ListCard>
        <PrivacyRow />
        <ListRow
          title={translate('settings.guest.erase')}
          titleColor="errorText"
          leading={<IconTile name="trash-can-outline" isDanger />}
          onPress={() => onOpenSheet('removal')}
        />
      </ListCard>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices();
  const account = useAppSelector((state) => state.session.account);
  const refreshControl = useSyncRefreshControl();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const LastSection = account ? AccountSection : GuestDataSection;

  return (
    <AppScreen title={translate('common.tabs.Settings')}>
      <ScrollContent refreshControl={refreshControl}>
        {account ? (
          <>
            <ProfileCard account={account} onPress={() => setOpenSheet('name')} />
            <Section title={translate('settings.sections.sync')}>
              <SyncStatusCard />
            </Section>
            <BackupSection />
          </>
        ) : (
          <GuestCard />
        )}
        <Section title={translate('settings.sections.transfer')}>
          <TransferRows />
        </Section>
        <ThemeSection />
        <LanguageSection />
        <LastSection onOpenSheet={setOpenSheet} />
        <AppText variant="small" color="textMuted" align="center">
          {translate('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
      {account && openSheet === 'name' && (
        <NameSheet displayName={account.displayName} onClose={closeSheet} />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {account && openSheet === 'deletion' && (
        <DeleteAccountSheet email={account.email} onClose={closeSheet} />
      )}
      {openSheet === 'removal' && (
        <RemoveDataSheet
          ownerId={GUEST_OWNER_ID}
          warning={translate('settings.guest.eraseWarning')}
          onClose={closeSheet}
        />
      )}
    </AppScreen>
  );
}
