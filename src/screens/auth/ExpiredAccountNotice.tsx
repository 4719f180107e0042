import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectRenewableAccount } from '../../store/session/sessionSelectors';
import { translate } from '../../translations/translate';
import { RemoveDataSheet } from '../settings/RemoveDataSheet';

/** Auth gives the same answer for a changed password and a deleted account, so this covers both. */
export function ExpiredAccountNotice(): ReactElement | null {
  const account = useAppSelector(selectRenewableAccount);
  const [isRemoving, setIsRemoving] = useState(false);
  if (!account) return null;
  const { id, email } = account;
  return (
    <Column $gap={0}>
      <Notice tone="warning" message={translate('auth.expired.message', { email })} />
      <Button
        variant="link"
        label={translate('auth.expired.remove')}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <RemoveDataSheet
          ownerId={id}
          warning={translate('auth.expired.warning', { email })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Column>
  );
}
