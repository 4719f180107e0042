import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AvatarStack } from '../../components/Avatar';
import { Fill, Row } from '../../components/layout';
import { getProfile } from '../../domain/roster/profiles';
import type { Roster } from '../../domain/roster/roster';
import { joinDetails } from '../../formatters/format';
import type { StandingsSection } from '../../formatters/standingsSections';
import { formatCell } from '../../formatters/standingsText';
import { translate } from '../../translations/translate';
import { BoardPanel, BoardText, useBoardScale } from './boardParts';
import { usePages } from './usePages';

const MIN_ROW_HEIGHT = 54;
const POINTS_WIDTH = 80;
const LABEL_PROPS = { size: 15, weight: 'regular', color: 'onColorSecondary' } as const;

interface EntrantCellsProps {
  row: StandingsSection['rows'][number];
  roster: Roster;
  column: 'averagePoints' | 'standingPoints';
}

// Memoized, because the board renders again once it knows its height.
const EntrantCells = memo(function EntrantCells({
  row,
  roster,
  column,
}: EntrantCellsProps): ReactElement {
  const scale = useBoardScale();
  const { name, members } = getProfile(roster, row.entrantId);
  return (
    <>
      <BoardText
        size={24}
        color={row.isHighlighted ? 'trophy' : 'onColor'}
        isNumeric
        style={{ minWidth: 32 * scale }}
      >
        {row.rankText}
      </BoardText>
      <AvatarStack members={members} size={Math.round(32 * scale)} maxCount={2} />
      <Fill>
        <BoardText size={name.length > 16 ? 18 : 24} numberOfLines={row.isWithdrawn ? 1 : 2}>
          {name}
        </BoardText>
        {row.isWithdrawn && (
          <BoardText {...LABEL_PROPS}>{translate('championships.entrants.withdrawn')}</BoardText>
        )}
      </Fill>
      <BoardText size={24} weight="regular" color="onColorSecondary" isNumeric>
        {formatCell(row, 'playedCount')}
      </BoardText>
      <BoardText align="right" isNumeric style={{ minWidth: POINTS_WIDTH * scale }} size={24}>
        {formatCell(row, column)}
      </BoardText>
    </>
  );
});

interface StandingsBoardProps {
  sections: readonly StandingsSection[];
  roster: Roster;
}

/** Pages through each table in turn. */
export function StandingsBoard({ sections, roster }: StandingsBoardProps): ReactElement {
  const scale = useBoardScale();
  const { page, height, rowCount, onLayout } = usePages(
    sections.map(({ rows }) => rows),
    MIN_ROW_HEIGHT * scale,
  );
  const section = sections[page?.listIndex ?? 0];
  const column = section?.columns.includes('averagePoints') ? 'averagePoints' : 'standingPoints';
  const title = section?.title || translate('championships.views.standings');

  return (
    <BoardPanel style={{ flex: 4, paddingHorizontal: 22 * scale, paddingVertical: 14 * scale }}>
      <Row $gap={10 * scale} style={{ paddingVertical: 8 * scale }}>
        <Fill>
          <BoardText {...LABEL_PROPS} role="heading">
            {joinDetails(title, page?.rangeText)}
          </BoardText>
        </Fill>
        <BoardText {...LABEL_PROPS} isNumeric>
          {translate('championships.board.columns.playedCount')}
        </BoardText>
        <BoardText
          {...LABEL_PROPS}
          align="right"
          isNumeric
          style={{ minWidth: POINTS_WIDTH * scale }}
        >
          {translate(`championships.board.columns.${column}`)}
        </BoardText>
      </Row>
      <View style={{ flex: 1 }} onLayout={onLayout}>
        {page?.items.map((row) => (
          <Row key={row.entrantId} $gap={10 * scale} style={{ height: height / rowCount }}>
            <EntrantCells row={row} roster={roster} column={column} />
          </Row>
        ))}
      </View>
    </BoardPanel>
  );
}
