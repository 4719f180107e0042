import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/feedback';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/ScrollContent';
import { useShowToast } from '../../components/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { describeError } from './importText';
import { PreviewActions } from './PreviewActions';
import { useImportFlow, type ImportActivity } from './useImportFlow';

const ACTIVITY_ICONS: Record<ImportActivity, IconName> = {
  importing: 'tray-arrow-down',
  undoing: 'undo-variant',
};

const ProgressColumn = styled(Column)`
  width: 100%;
  max-width: 280px;
`;

function ImportStatus(props: Parameters<typeof EmptyState>[0]): ReactElement {
  useAnnouncement(props.title);
  return (
    <ScrollContent>
      <EmptyState {...props} />
    </ScrollContent>
  );
}

function ImportProgress({
  activity,
  fraction,
}: {
  activity: ImportActivity;
  fraction: number;
}): ReactElement {
  const title = translate(`transfer.progress.${activity}`);
  return (
    <ImportStatus icon={ACTIVITY_ICONS[activity]} title={title}>
      <ProgressColumn>
        <ProgressBar fraction={fraction} accessibilityLabel={title} />
        <AppText color="textSecondary" align="center" isNumeric>
          {translate('transfer.progress.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
      </ProgressColumn>
    </ImportStatus>
  );
}

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactElement {
  const showToast = useShowToast();
  const { state, fileName, chooseFile, updatePreview, startImport, startUndo } = useImportFlow();

  // Leaving would lose the result, and with it Undo.
  usePreventRemove(state.step === 'working', () =>
    showToast({ message: translate('transfer.progress.wait') }),
  );

  const renderScreen = (content: ReactNode, footer?: ReactNode): ReactElement => (
    <AppScreen title={translate('transfer.import.title')} subtitle={fileName} footer={footer}>
      {content}
    </AppScreen>
  );

  switch (state.step) {
    case 'start':
      return renderScreen(
        <ImportIntroduction />,
        <Button icon="file-outline" label={translate('transfer.choose')} onPress={chooseFile} />,
      );
    case 'failed':
      return renderScreen(
        <ImportStatus icon="file-alert-outline" {...describeError(state.error)} />,
        <Button label={translate('transfer.chooseAnother')} onPress={chooseFile} />,
      );
    case 'reading':
      return renderScreen(<LoadingState message={translate('transfer.progress.reading')} />);
    case 'working':
      return renderScreen(<ImportProgress activity={state.activity} fraction={state.fraction} />);
    case 'preview':
      return renderScreen(
        <ImportPreview
          preview={state.preview}
          onChange={(changes) => updatePreview(state.preview, changes)}
        />,
        <PreviewActions
          preview={state.preview}
          isStale={state.isStale}
          onImport={() => startImport(state.preview)}
          onChooseFile={chooseFile}
        />,
      );
    case 'imported': {
      const { preview, outcome, hasUndoFailed } = state;
      return renderScreen(
        <ImportResult preview={preview} outcome={outcome} hasUndoFailed={hasUndoFailed} />,
        <>
          {outcome.isComplete ? (
            <Button
              label={translate('transfer.result.viewHistory')}
              onPress={() => navigation.navigate('History')}
            />
          ) : (
            <Button
              label={translate('transfer.result.resume')}
              onPress={() => startImport(preview, outcome.importedRecords)}
            />
          )}
          <Button
            variant="secondary"
            icon="undo-variant"
            label={translate('transfer.result.undo')}
            onPress={() => startUndo(preview, outcome)}
          />
        </>,
      );
    }
    case 'undone':
      return renderScreen(
        <ImportStatus
          icon="undo-variant"
          title={translate('transfer.undone.title')}
          message={
            state.retainedCount === 0
              ? translate('transfer.undone.message')
              : translate('transfer.undone.kept', { count: state.retainedCount })
          }
        />,
        <>
          <Button label={translate('common.done')} onPress={() => navigation.goBack()} />
          <Button
            variant="secondary"
            label={translate('transfer.undone.backToPreview')}
            onPress={() => updatePreview(state.preview, {})}
          />
        </>,
      );
  }
}
