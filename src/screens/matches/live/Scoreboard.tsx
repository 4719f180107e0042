import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { RoundTable } from '../scoring/RoundTable';
import { ScorePanelGrid } from '../scoring/ScorePanelGrid';
import { ScrollContent } from '../../../components/ScrollContent';
import { getPlayedRounds } from '../../../domain/records/match';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';

/** The header, the footer and the content padding. */
const FRAME_HEIGHT = 160;
const PANEL_SHARE = { portraitHeight: 0.7, landscapeWidth: 0.58 };

const Columns = styled.View`
  flex: 1;
  flex-direction: row;
`;

const TableColumn = styled.View`
  flex: 1;
  padding: 12px 16px 12px 0;
`;

const Hint = styled(AppText)`
  padding: 24px 16px;
`;

interface ScoreboardProps {
  view: MatchView;
  onPressSeat: (seat: number) => void;
  onPressRound: (roundId: string, seat: number) => void;
}

/** The panels above the round table, or beside it in landscape. */
export function Scoreboard({
  view: { match, profiles },
  onPressSeat,
  onPressRound,
}: ScoreboardProps): ReactElement {
  const { gutter } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const panelAreaWidth =
    (width - insets.left - insets.right) * (isLandscape ? PANEL_SHARE.landscapeWidth : 1);
  const panelAreaHeight =
    (height - insets.top - insets.bottom - FRAME_HEIGHT) *
    (isLandscape ? 1 : PANEL_SHARE.portraitHeight);

  const panels = (
    <ScorePanelGrid
      match={match}
      profiles={profiles}
      width={panelAreaWidth - 2 * gutter}
      maxHeight={panelAreaHeight}
      onPressSeat={onPressSeat}
    />
  );
  const table =
    getPlayedRounds(match).length > 0 ? (
      <RoundTable
        match={match}
        profiles={profiles}
        minRowCount={isLandscape ? 1 : 3}
        onPressRound={onPressRound}
      />
    ) : (
      <Hint color="textSecondary" align="center">
        {translate('matches.live.emptyTable')}
      </Hint>
    );

  return (
    <Columns>
      <View style={{ width: panelAreaWidth }}>
        <ScrollContent>
          {panels}
          {!isLandscape && table}
        </ScrollContent>
      </View>
      {isLandscape && <TableColumn>{table}</TableColumn>}
    </Columns>
  );
}
