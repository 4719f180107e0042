import type { ReactElement } from 'react';
import { useOpenRound } from '../../entry/useOpenRound';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetDetailProps } from '../types';
import { RoundEditor } from './RoundEditor';
import { RoundsTable } from './RoundsTable';

export function RoundsDetail({ view, isEditable }: ScoreSheetDetailProps): ReactElement {
  const actions = useScoreActions(view);
  const { target, openRound, closeRound } = useOpenRound();
  return (
    <>
      <RoundsTable view={view} onPressRound={isEditable ? openRound : undefined} />
      {target && <RoundEditor view={view} target={target} actions={actions} onClose={closeRound} />}
    </>
  );
}
