import type { ReactElement } from 'react';
import { useOpenRound } from '../../entry/useOpenRound';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetDetailProps } from '../types';
import { TurnEditor } from './TurnEditor';
import { TurnsTable } from './TurnsTable';

export function TurnsDetail({ view, isEditable }: ScoreSheetDetailProps): ReactElement {
  const actions = useScoreActions(view);
  const { target, openRound, closeRound } = useOpenRound();
  return (
    <>
      <TurnsTable view={view} onPressRound={isEditable ? openRound : undefined} />
      {target && <TurnEditor view={view} target={target} actions={actions} onClose={closeRound} />}
    </>
  );
}
