import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { translate } from '../../../translations/translate';

interface TitleActionsProps {
  deleteAction?: { label: string; onPress: () => void };
  closeLabel?: string;
  onClose: () => void;
}

/** The delete and Cancel buttons beside the title of a sheet that takes scores. */
export function TitleActions({
  deleteAction,
  closeLabel = translate('common.cancel'),
  onClose,
}: TitleActionsProps): ReactElement {
  return (
    <Row>
      {deleteAction && (
        <IconButton
          icon="trash-can-outline"
          color="errorText"
          accessibilityLabel={deleteAction.label}
          onPress={deleteAction.onPress}
        />
      )}
      <Button variant="link" label={closeLabel} onPress={onClose} />
    </Row>
  );
}
