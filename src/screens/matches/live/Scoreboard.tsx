import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { ScorePanelGrid, type PanelOptions } from '../scoring/ScorePanelGrid';
import { ScrollContent } from '../../../components/ScrollContent';
import { getCountedRounds } from '../../../domain/records/match';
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

interface ScoreboardProps extends PanelOptions {
  view: MatchView;
  /** Shown under the panels. */
  notice?: ReactNode;
  /** Replaces the table until the match has a counted round. */
  emptyMessage: string;
  renderTable: (minRowCount: number) => ReactNode;
}

/** The panels above the score sheet's table, or beside it in landscape. */
export function Scoreboard({
  view,
  notice,
  emptyMessage,
  renderTable,
  ...panelOptions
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
      {...panelOptions}
      view={view}
      width={panelAreaWidth - 2 * gutter}
      maxHeight={panelAreaHeight}
    />
  );
  const table =
    getCountedRounds(view.match).length > 0 ? (
      renderTable(isLandscape ? 1 : 3)
    ) : (
      <Hint color="textSecondary" align="center">
        {emptyMessage}
      </Hint>
    );

  return (
    <Columns>
      <View style={{ width: panelAreaWidth }}>
        <ScrollContent>
          {panels}
          {notice}
          {!isLandscape && table}
        </ScrollContent>
      </View>
      {isLandscape && <TableColumn>{table}</TableColumn>}
    </Columns>
  );
}
