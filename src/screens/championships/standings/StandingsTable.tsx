import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Card, Column, Fill, Row } from '../../../components/layout';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getProfile } from '../../../domain/roster/profiles';
import { formatScore } from '../../../formatters/championshipText';
import { formatOrdinal } from '../../../formatters/format';
import type { StandingsSection } from '../../../formatters/standingsSections';
import { formatCell, type TableRow } from '../../../formatters/standingsText';
import { translate } from '../../../translations/translate';

const MIN_WIDTH_FOR_ALL_COLUMNS = 640;
const MIN_WIDTH_FOR_AVATARS = 350;
const MAX_FONT_SCALE = 1.4;
// Slightly wider than a bold tabular digit at the table's font size.
const DIGIT_WIDTH = 10.4;
const CELL_PADDING = 4;
const COLLAPSED_NOTE_COUNT = 2;
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE };
const HEADER_PROPS = {
  ...TEXT_PROPS,
  variant: 'small',
  weight: 'semibold',
  color: 'textSecondary',
} as const;

const BodyRow = styled(Row)<{ $isHighlighted: boolean }>`
  min-height: 54px;
  padding: 6px 12px 6px 8px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'accentTint' : 'surface']};
`;

const HeaderRow = styled(Row)`
  padding: 10px 12px 10px 8px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Notes = styled(Row)`
  align-items: flex-start;
  padding: 12px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`;

const ResultSummaryRow = styled.View`
  flex-flow: row wrap;
  column-gap: 8px;
`;

function TableNotes({ notes }: { notes: readonly string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  const hiddenCount = notes.length - visibleNotes.length;
  return (
    <Notes>
      <Icon name="information-outline" size={18} />
      <Fill>
        <Column $gap={6}>
          {visibleNotes.map((note, index) => (
            <AppText key={index} variant="small" color="textSecondary">
              {note}
            </AppText>
          ))}
          {hiddenCount > 0 && (
            <Row>
              <Button
                variant="link"
                label={translate('championships.table.moreNotes', { count: hiddenCount })}
                onPress={() => setIsExpanded(true)}
              />
            </Row>
          )}
        </Column>
      </Fill>
    </Notes>
  );
}

/** The metrics that a narrow table shows under the name: "2W 0D 1L" and "210–139". */
function ResultSummary({ row }: { row: TableRow }): ReactElement {
  const { winCount = 0, drawCount = 0, lossCount = 0, pointsFor = 0, pointsAgainst = 0 } = row;
  const texts = [
    translate('championships.table.record', { winCount, drawCount, lossCount }),
    formatScore([pointsFor, pointsAgainst]),
  ];
  return (
    <ResultSummaryRow>
      {texts.map((text) => (
        <AppText
          key={text}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      ))}
    </ResultSummaryRow>
  );
}

interface StandingsTableProps {
  view: ChampionshipView;
  section: StandingsSection;
}

export function StandingsTable({
  view: { championship, roster },
  section: { columns, compactColumns, rows, notes },
}: StandingsTableProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const isCompact =
    compactColumns.length < columns.length && width / textScale < MIN_WIDTH_FOR_ALL_COLUMNS;
  const hasAvatars = width / textScale >= MIN_WIDTH_FOR_AVATARS;
  const rankStyle = { width: 2.1 * DIGIT_WIDTH * textScale };

  const visibleColumns = (isCompact ? compactColumns : columns).map((column) => {
    const title = translate(`championships.table.short.${column}`);
    const texts = [title, ...rows.map((row) => formatCell(row, column))];
    const length = Math.max(isCompact ? 1 : 3, ...texts.map((text) => text.length));
    return { column, title, style: { width: length * DIGIT_WIDTH * textScale + CELL_PADDING } };
  });

  return (
    <Card>
      <HeaderRow aria-hidden>
        <AppText {...HEADER_PROPS} align="center" isNumeric style={rankStyle}>
          {translate('championships.table.rank')}
        </AppText>
        <Fill>
          <AppText {...HEADER_PROPS}>
            {translate(`championships.entrant.${championship.mode}`)}
          </AppText>
        </Fill>
        {visibleColumns.map(({ column, title, style }) => (
          <AppText key={column} {...HEADER_PROPS} align="right" isNumeric style={style}>
            {title}
          </AppText>
        ))}
      </HeaderRow>
      {rows.map((row) => {
        const { name, members } = getProfile(roster, row.entrantId);
        const metrics = columns.map((column) =>
          translate(`championships.table.long.${column}`, { value: formatCell(row, column) }),
        );
        return (
          <BodyRow
            key={row.entrantId}
            $isHighlighted={row.isHighlighted}
            accessible
            aria-label={[
              !row.isWithdrawn && formatOrdinal(row.rank),
              name,
              ...metrics,
              row.statusText,
            ]
              .filter(Boolean)
              .join(', ')}
          >
            <AppText {...TEXT_PROPS} weight="bold" align="center" isNumeric style={rankStyle}>
              {row.rankText}
            </AppText>
            {hasAvatars && <AvatarStack members={members} size={26} maxCount={2} />}
            <Fill>
              <AppText {...TEXT_PROPS} variant="label" numberOfLines={2}>
                {name}
              </AppText>
              {isCompact && row.playedCount > 0 && <ResultSummary row={row} />}
              {!!row.statusText && (
                <AppText
                  {...TEXT_PROPS}
                  variant="caption"
                  weight="semibold"
                  color={row.isHighlighted ? 'accent' : 'textMuted'}
                >
                  {row.statusText}
                </AppText>
              )}
            </Fill>
            {visibleColumns.map(({ column, style }) => (
              <AppText
                key={column}
                {...TEXT_PROPS}
                weight={column === columns.at(-1) ? 'bold' : 'regular'}
                align="right"
                isNumeric
                style={style}
              >
                {formatCell(row, column)}
              </AppText>
            ))}
          </BodyRow>
        );
      })}
      {notes.length > 0 && <TableNotes notes={notes} />}
    </Card>
  );
}
