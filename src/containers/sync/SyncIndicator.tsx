import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/records/recordSelectors';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { translate } from '../../translations/translate';
import { STATUS_ICONS } from './statusIcons';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
`;

const TEXT_PROPS = { variant: 'small', color: 'onColor', maxFontSizeMultiplier: 1.2 } as const;

/** The sync status, for a screen's header. Pressing it starts a sync, or a guest's sign-up. */
export function SyncIndicator(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector((state) =>
    status === 'offline' ? selectPendingCount(state) : 0,
  );
  const statusText = translate(`sync.indicator.${status}`);
  const accessibleStatus =
    pendingCount > 0
      ? `${statusText}, ${translate('sync.pendingCount', { count: pendingCount })}`
      : statusText;

  return (
    <Container
      aria-label={translate('sync.indicator.label', { status: accessibleStatus })}
      accessibilityHint={translate(status === 'guest' ? 'auth.signUp' : 'sync.syncNow')}
      onPress={() =>
        status === 'guest' ? navigation.navigate('SignUp') : void dispatch(syncNow())
      }
    >
      <Icon name={STATUS_ICONS[status]} size={18} color="onColor" />
      <View>
        <AppText {...TEXT_PROPS}>{statusText}</AppText>
        {pendingCount > 0 && (
          <AppText {...TEXT_PROPS} color="onColorSecondary">
            {translate('sync.indicator.waitingCount', { count: pendingCount })}
          </AppText>
        )}
      </View>
    </Container>
  );
}
