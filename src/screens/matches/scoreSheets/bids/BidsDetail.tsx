import { useMemo, type ReactElement } from 'react';
import { getHandHistory } from '../../../../domain/scoreSheets/bidsHands';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetDetailProps } from '../types';
import { HandTable, listTableRounds } from './HandTable';
import { useHandEditor } from './useHandEditor';

export function BidsDetail({ view, isEditable }: ScoreSheetDetailProps): ReactElement {
  const { match } = view;
  const history = useMemo(() => getHandHistory(match), [match]);
  const editor = useHandEditor(view, history, useScoreActions(view));
  return (
    <>
      {listTableRounds(match, history).length > 0 && (
        <HandTable
          view={view}
          history={history}
          onPressRound={isEditable ? editor.openRound : undefined}
        />
      )}
      {editor.sheet}
    </>
  );
}
