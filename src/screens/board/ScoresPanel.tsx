import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AvatarStack } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Fill } from '../../components/layout';
import { getFinalTotals, getWinnerSeats } from '../../domain/match/results';
import { getInitialTotal } from '../../domain/match/startingTotals';
import type { Match } from '../../domain/records/match';
import type { Profile } from '../../domain/roster/profiles';
import { getMatchLeaderSeats } from '../../domain/scoreSheets';
import { formatNumber } from '../../formatters/format';
import { BoardPanel, BoardText, useBoardScale } from './boardParts';
import { usePages } from './usePages';

const MIN_ROW_HEIGHT = 80;
const ROW_GAP = 10;
/** The width of a tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.64;

interface ScoresPanelProps {
  match: Match;
  profiles: readonly Profile[];
  /** The share of the display's width that the panel has on a wide screen. */
  widthFraction?: number;
}

/** The totals of one match, as large as the display allows. */
export function ScoresPanel({
  match,
  profiles,
  widthFraction = 1,
}: ScoresPanelProps): ReactElement {
  const scale = useBoardScale();
  const display = useWindowDimensions();
  const { page, height, rowCount, onLayout } = usePages(
    [match.participants],
    MIN_ROW_HEIGHT * scale,
  );
  const leadingSeats =
    match.status === 'active' ? getMatchLeaderSeats(match) : getWinnerSeats(match);
  const totalTexts = getFinalTotals(match).map((total) =>
    formatNumber(total ?? (match.status === 'active' ? getInitialTotal(match.ruleSnapshot) : null)),
  );

  // These are in the board's unscaled sizes.
  const width = (display.width * (display.width > display.height ? widthFraction : 1)) / scale;
  const visibleCount = Math.min(rowCount, profiles.length);
  const rowHeight = (height / scale + ROW_GAP) / visibleCount - ROW_GAP;
  const digitCount = Math.max(...totalTexts.map(({ length }) => length));
  const totalSize = Math.min(rowHeight * 0.7, (width * 0.3) / (digitCount * DIGIT_WIDTH));
  const nameSize = Math.min(rowHeight * 0.38, width / 17);

  return (
    <View style={{ flex: 5, gap: ROW_GAP * scale }}>
      <View style={{ flex: 1, gap: ROW_GAP * scale, overflow: 'hidden' }} onLayout={onLayout}>
        {page?.items.map(({ id, seat }) => {
          const { name = '', color, members = [] } = profiles[seat] ?? {};
          const isLeading = leadingSeats.includes(seat);
          return (
            <BoardPanel
              key={id}
              accessible
              aria-label={`${name}, ${totalTexts[seat] ?? ''}`}
              style={{
                height: rowHeight * scale,
                flexDirection: 'row',
                alignItems: 'center',
                gap: 18 * scale,
                paddingRight: 28 * scale,
              }}
            >
              <View style={{ width: 12 * scale, height: '100%', backgroundColor: color }} />
              <AvatarStack
                members={members}
                size={Math.round(nameSize * 1.3 * scale)}
                maxCount={2}
              />
              <Fill>
                <BoardText size={name.length > 14 ? nameSize * 0.75 : nameSize} numberOfLines={2}>
                  {name}
                </BoardText>
              </Fill>
              {isLeading && <Icon name="crown" size={nameSize * scale} color="trophy" />}
              <BoardText
                size={totalSize}
                weight="bold"
                color={isLeading ? 'trophy' : 'onColor'}
                isNumeric
              >
                {totalTexts[seat]}
              </BoardText>
            </BoardPanel>
          );
        })}
      </View>
      {!!page?.rangeText && (
        <BoardText size={15} weight="regular" color="onColorSecondary" align="right">
          {page.rangeText}
        </BoardText>
      )}
    </View>
  );
}
