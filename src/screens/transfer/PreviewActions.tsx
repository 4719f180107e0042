import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { countOpenQuestions } from '../../domain/import/types';
import { translate } from '../../translations/translate';
import type { Preview } from './useImportFlow';

interface PreviewActionsProps {
  preview: Preview;
  isStale: boolean;
  onImport: () => void;
  onChooseFile: () => void;
}

export function PreviewActions({
  preview: { file, plan },
  isStale,
  onImport,
  onChooseFile,
}: PreviewActionsProps): ReactElement {
  const openCount = countOpenQuestions(file.questions);
  if (plan.addedCount === 0) {
    return (
      <Button label={translate('transfer.chooseAnother')} isBusy={isStale} onPress={onChooseFile} />
    );
  }
  return (
    <>
      {openCount > 0 && (
        <AppText variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          {translate('transfer.preview.openQuestions', { count: openCount })}
        </AppText>
      )}
      <Button
        icon="tray-arrow-down"
        label={translate('transfer.preview.confirm', { count: plan.addedCount })}
        isBusy={isStale}
        isDisabled={openCount > 0}
        onPress={onImport}
      />
    </>
  );
}
