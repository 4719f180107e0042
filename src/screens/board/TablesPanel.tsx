import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AvatarStack } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout';
import { isSoleWinner, type Fixture, type FixtureRound } from '../../domain/championship/fixtures';
import type { ChampionshipView } from '../../domain/championship/progress';
import type { Roster } from '../../domain/roster/roster';
import {
  describeFixture,
  describeTable,
  getSideProfile,
  listEntrantNames,
} from '../../formatters/championshipText';
import { formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { BoardPanel, BoardText, useBoardScale } from './boardParts';
import { usePages } from './usePages';

const MIN_CARD_HEIGHT = 122;
const MAX_CARD_HEIGHT = 190;
const CARD_GAP = 10;

interface TableCardProps {
  fixture: Fixture;
  roster: Roster;
}

// Memoized, because the panel renders again once it knows its height.
const TableCard = memo(function TableCard({ fixture, roster }: TableCardProps): ReactElement {
  const scale = useBoardScale();

  function renderSide(index: 0 | 1): ReactElement {
    const { name, members } = getSideProfile(roster, fixture, index);
    const total = fixture.totals[index];
    const isWinner = isSoleWinner(fixture, index);
    return (
      <Row $gap={12 * scale}>
        <AvatarStack members={members} size={Math.round(36 * scale)} maxCount={2} />
        <Fill>
          <BoardText size={name.length > 24 ? 19 : 27} numberOfLines={name.length > 24 ? 2 : 1}>
            {name}
          </BoardText>
        </Fill>
        {isWinner && <Icon name="crown" size={26 * scale} color="trophy" />}
        {total !== null && (
          <BoardText size={33} color={isWinner ? 'trophy' : 'onColor'} isNumeric>
            {formatNumber(total)}
          </BoardText>
        )}
      </Row>
    );
  }

  return (
    <BoardPanel
      accessible
      aria-label={[describeTable(fixture), describeFixture(roster, fixture)].join(', ')}
      style={{ flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 20 * scale }}
    >
      <View style={{ width: 98 * scale, alignItems: 'center' }}>
        <BoardText size={14} weight="regular" color="onColorSecondary">
          {translate('championships.board.table')}
        </BoardText>
        <BoardText size={46} isNumeric>
          {formatNumber(fixture.tableNumber)}
        </BoardText>
      </View>
      <Fill style={{ gap: 8 * scale }}>
        {renderSide(0)}
        {renderSide(1)}
      </Fill>
    </BoardPanel>
  );
});

/** Who plays whom at which table in `round`, with the scores so far. */
export function TablesPanel({
  view,
  round,
}: {
  view: ChampionshipView;
  round: FixtureRound;
}): ReactElement {
  const { progress, roster } = view;
  const { fixtures, byeIds } = round;
  const scale = useBoardScale();
  const gap = CARD_GAP * scale;
  const { page, height, rowCount, onLayout } = usePages([fixtures], MIN_CARD_HEIGHT * scale);
  const cardCount = Math.min(rowCount, fixtures.length);
  const cardHeight = Math.min(MAX_CARD_HEIGHT * scale, (height + gap) / cardCount - gap);
  const byeValues = { count: byeIds.length, names: listEntrantNames(roster, byeIds) };

  return (
    <View style={{ flex: 5, gap }}>
      <View style={{ flex: 1, gap, overflow: 'hidden' }} onLayout={onLayout}>
        {page?.items.map((fixture) => (
          <View key={fixture.id} style={{ height: cardHeight }}>
            <TableCard fixture={fixture} roster={roster} />
          </View>
        ))}
      </View>
      {(byeIds.length > 0 || !!page?.rangeText) && (
        <Row $gap={8 * scale}>
          {byeIds.length > 0 && (
            <Icon name="coffee-outline" size={22 * scale} color="onColorSecondary" />
          )}
          <Fill>
            <BoardText size={20} weight="regular" color="onColorSecondary" numberOfLines={2}>
              {byeIds.length > 0 &&
                translate(
                  `championships.board.${progress.rotationRows ? 'sittingOut' : 'byes'}`,
                  byeValues,
                )}
            </BoardText>
          </Fill>
          <BoardText size={15} weight="regular" color="onColorSecondary" isNumeric>
            {page?.rangeText}
          </BoardText>
        </Row>
      )}
    </View>
  );
}
