import type { ReactElement } from 'react';
import { getScoreSheetView } from '.';
import type { ScoreSheetDetailProps } from './types';

/** The table of any score sheet. Render it if the match has a counted round. */
export function ScoreSheetDetail(props: ScoreSheetDetailProps): ReactElement {
  const { Detail } = getScoreSheetView(props.view.match);
  return <Detail {...props} />;
}
