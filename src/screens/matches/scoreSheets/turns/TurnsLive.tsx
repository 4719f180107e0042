import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { Notice } from '../../../../components/Notice';
import { MAX_ENTRY_COUNT } from '../../../../domain/limits';
import { isMatchFull } from '../../../../domain/match/roundEdits';
import { getPlayedRounds, type Match } from '../../../../domain/records/match';
import {
  countTurns,
  findClosingRound,
  findTargetTurn,
  getNextTurn,
  getOpeningRequirement,
  getTurnsSettings,
  type TurnPosition,
} from '../../../../domain/scoreSheets/turns';
import { formatNumber, joinDetails } from '../../../../formatters/format';
import { summarizeRules } from '../../../../formatters/ruleText';
import { translate } from '../../../../translations/translate';
import { useOpenRound } from '../../entry/useOpenRound';
import { EntryLimitNotice } from '../../live/EntryLimitNotice';
import { LiveFrame } from '../../live/LiveFrame';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetLiveProps } from '../types';
import { ClosingEditor } from './ClosingEditor';
import { TurnEditor } from './TurnEditor';
import { TurnKeypad } from './TurnKeypad';
import { TurnPanels } from './TurnPanels';
import { TurnsTable } from './TurnsTable';

const LANDSCAPE_BOARD_SHARE = 0.55;

const Columns = styled.View`
  flex: 1;
  flex-direction: row;
  overflow: hidden;
  padding-top: 7px;
`;

const TableArea = styled.View<{ $bottomPadding: number }>`
  flex: 1;
  overflow: hidden;
  padding: 4px ${({ theme }) => theme.gutter}px ${({ $bottomPadding }) => $bottomPadding}px;
`;

const KEYPAD_COLUMN_STYLE = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingLeft: 8,
  paddingRight: 16,
  paddingBottom: 12,
} as const;

function describeTurn(match: Match, { rowIndex, key }: TurnPosition): string {
  const requirement = getOpeningRequirement(match, key);
  if (findTargetTurn(match) && getTurnsSettings(match).ending !== 'immediate')
    return translate('matches.turns.lastTurns');
  return requirement > 0
    ? translate('matches.turns.toOpen', { points: formatNumber(requirement) })
    : translate('matches.turns.number', { number: rowIndex + 1 });
}

export function TurnsLive({ view }: ScoreSheetLiveProps): ReactElement {
  const { match } = view;
  const { gutter } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const actions = useScoreActions(view);
  const { target, openRound, closeRound } = useOpenRound();
  const [isClosing, setIsClosing] = useState(false);

  const isLandscape = width > height;
  const boardWidth =
    (width - insets.left - insets.right) * (isLandscape ? LANDSCAPE_BOARD_SHARE : 1);
  const isAtLimit = countTurns(match) >= MAX_ENTRY_COUNT;
  const isClosed = findClosingRound(match) !== undefined;
  const nextTurn = isAtLimit || isClosed || isMatchFull(match) ? null : getNextTurn(match);
  const rows = getPlayedRounds(match);
  const needsClosing =
    getTurnsSettings(match).hasClosingAdjustment &&
    rows.length > 0 &&
    !isClosed &&
    !isMatchFull(match);

  function renderEntry(): ReactElement | null {
    if (nextTurn) return <TurnKeypad view={view} turn={nextTurn} actions={actions} />;
    if (isAtLimit) return <EntryLimitNotice />;
    if (getNextTurn(match)) return null;
    return <Notice tone="neutral" message={translate('matches.turns.everyoneLeft')} />;
  }

  return (
    <LiveFrame
      view={view}
      actions={actions}
      subtitle={joinDetails(
        summarizeRules(match.ruleSnapshot),
        nextTurn && describeTurn(match, nextTurn),
      )}
      isEntering={target !== null || isClosing}
      onBeforeFinish={needsClosing ? () => setIsClosing(true) : undefined}
      footer={!isLandscape && renderEntry()}
    >
      <Columns>
        <View style={{ width: boardWidth }}>
          <TurnPanels
            view={view}
            width={boardWidth - 2 * gutter}
            activeKey={nextTurn?.key}
            onPressSeat={(seat) => openRound(rows.at(-1)?.id ?? null, seat)}
          />
          <TableArea $bottomPadding={isLandscape ? 12 : 0}>
            <TurnsTable view={view} nextTurn={nextTurn} minRowCount={0} onPressRound={openRound} />
          </TableArea>
        </View>
        {isLandscape && (
          <ScrollView contentContainerStyle={KEYPAD_COLUMN_STYLE}>{renderEntry()}</ScrollView>
        )}
      </Columns>
      {target && <TurnEditor view={view} target={target} actions={actions} onClose={closeRound} />}
      {isClosing && (
        <ClosingEditor view={view} seat={0} actions={actions} onClose={() => setIsClosing(false)} />
      )}
    </LiveFrame>
  );
}
