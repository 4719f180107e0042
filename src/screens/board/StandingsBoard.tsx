import type { ReactElement } from 'react';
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
  const labelProps = { size: 15, weight: 'regular', color: 'onColorSecondary' } as const;
  const pointsProps = { align: 'right', isNumeric: true, style: { minWidth: 80 * scale } } as const;

  return (
    <BoardPanel style={{ flex: 4, paddingHorizontal: 22 * scale, paddingVertical: 14 * scale }}>
      <Row $gap={10 * scale} style={{ paddingVertical: 8 * scale }}>
        <Fill>
          <BoardText {...labelProps} role="heading">
            {joinDetails(title, page?.rangeText)}
          </BoardText>
        </Fill>
        <BoardText {...labelProps} isNumeric>
          {translate('championships.board.columns.playedCount')}
        </BoardText>
        <BoardText {...labelProps} {...pointsProps}>
          {translate(`championships.board.columns.${column}`)}
        </BoardText>
      </Row>
      <View style={{ flex: 1 }} onLayout={onLayout}>
        {page?.items.map((row) => {
          const { name, members } = getProfile(roster, row.entrantId);
          return (
            <Row key={row.entrantId} $gap={10 * scale} style={{ height: height / rowCount }}>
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
                <BoardText
                  size={name.length > 16 ? 18 : 24}
                  numberOfLines={row.isWithdrawn ? 1 : 2}
                >
                  {name}
                </BoardText>
                {row.isWithdrawn && (
                  <BoardText {...labelProps}>
                    {translate('championships.entrants.withdrawn')}
                  </BoardText>
                )}
              </Fill>
              <BoardText size={24} weight="regular" color="onColorSecondary" isNumeric>
                {formatCell(row, 'playedCount')}
              </BoardText>
              <BoardText {...pointsProps} size={24}>
                {formatCell(row, column)}
              </BoardText>
            </Row>
          );
        })}
      </View>
    </BoardPanel>
  );
}
