import type { ReactElement } from 'react';
import { Notice } from '../components/Notice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { unreadableDataAcknowledged } from '../store/records/storageSlice';
import { selectIsGuest } from '../store/session/sessionSelectors';
import { translate } from '../translations/translate';

export function StorageBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { hasWriteFailed, hasUnreadableData } = useAppSelector((state) => state.storage);
  const isGuest = useAppSelector(selectIsGuest);

  if (hasWriteFailed)
    return <Notice isBanner tone="error" message={translate('common.storage.writeFailed')} />;
  if (!hasUnreadableData) return null;
  return (
    <Notice
      isBanner
      tone="warning"
      message={translate(isGuest ? 'settings.guest.unreadable' : 'common.storage.unreadable')}
      action={{
        label: translate('common.dismiss'),
        onPress: () => dispatch(unreadableDataAcknowledged()),
      }}
    />
  );
}
