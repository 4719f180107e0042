import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useStableCallback } from '../../../components/useStableCallback';
import type { MatchView } from '../MatchLoader';
import { fitNames } from './fitNames';
import { getPanelLayout, PANEL_GAP } from './panelLayout';
import { PANEL_TEXT_PROPS } from './PanelMarks';
import { ScorePanel, type PanelDetails } from './ScorePanel';
import { getStandings, getTotalLength } from './standings';

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${PANEL_GAP}px;
`;

export interface PanelOptions {
  getPanelDetails?: (seat: number) => PanelDetails;
  /** The height of what `PanelDetails.renderExtra` adds to a panel. */
  extraHeight?: number;
  onPressSeat: (seat: number) => void;
}

interface ScorePanelGridProps extends PanelOptions {
  view: MatchView;
  width: number;
  maxHeight: number;
}

export function ScorePanelGrid({
  view,
  width,
  maxHeight,
  getPanelDetails,
  extraHeight = 0,
  onPressSeat,
}: ScorePanelGridProps): ReactElement {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    PANEL_TEXT_PROPS.maxFontSizeMultiplier,
  );
  const pressSeat = useStableCallback(onPressSeat);
  const standings = getStandings(view);
  const layout = getPanelLayout({
    participantCount: standings.length,
    gridWidth: width,
    maxGridHeight: maxHeight,
    extraHeight,
    fontScale,
    totalLength: getTotalLength(standings),
  });
  const names = fitNames(view.profiles, layout.nameWidth, layout.nameFontSize * fontScale);

  return (
    <Grid>
      {standings.map((standing, seat) => (
        <ScorePanel
          key={standing.key}
          standing={standing}
          shortName={names[seat] ?? ''}
          details={getPanelDetails?.(seat) ?? {}}
          layout={layout}
          seat={seat}
          onPress={pressSeat}
        />
      ))}
    </Grid>
  );
}
