import { memo, useRef, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import styled, { css, useTheme } from 'styled-components/native';
import type { GameRules } from '../../../domain/records/game';
import type { Round } from '../../../domain/records/round';
import type { Profile } from '../../../domain/roster/profiles';
import { getLeaderSeats } from '../../../domain/scoring';
import type { ColorName } from '../../../theme/themes';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ColorDot } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';

export const ROW_HEIGHT = 46;
export const NUMBER_COLUMN_WIDTH = 62;
export const MAX_TABLE_FONT_SCALE = 1.4;

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE };

const rowStyle = css`
  flex-direction: row;
  height: ${ROW_HEIGHT}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
const StaticRow = styled.View`
  ${rowStyle}
`;
const PressableRow = styled(Touchable)`
  ${rowStyle}
`;
const HeaderRow = styled(StaticRow)`
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Cell = styled.View`
  flex: 1;
  min-width: 0;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 0 3px;
`;

interface RowProps {
  profiles: readonly Profile[];
  /** Offsets the first cell by the horizontal scroll position, which keeps it in view. */
  pinnedStyle: AnimatedStyle<ViewStyle>;
}

function PinnedCell({
  pinnedStyle,
  fill,
  children,
}: Pick<RowProps, 'pinnedStyle'> & { fill: ColorName; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        { width: NUMBER_COLUMN_WIDTH, zIndex: 1, backgroundColor: colors[fill] },
        pinnedStyle,
      ]}
    >
      <Cell>{children}</Cell>
    </Animated.View>
  );
}

export function RoundTableHeader({ profiles, pinnedStyle }: RowProps): ReactElement {
  const textProps = {
    ...TEXT_PROPS,
    variant: 'small',
    weight: 'semibold',
    color: 'textSecondary',
  } as const;
  return (
    <HeaderRow aria-hidden>
      <PinnedCell pinnedStyle={pinnedStyle} fill="surfaceMuted">
        <AppText {...textProps} maxFontSizeMultiplier={1.2}>
          {translate('matches.live.roundColumn')}
        </AppText>
      </PinnedCell>
      {profiles.map(({ name, color }, seat) => (
        <Cell key={seat}>
          <ColorDot $color={color} />
          <AppText {...textProps}>{name}</AppText>
        </Cell>
      ))}
    </HeaderRow>
  );
}

interface RoundTableRowProps extends RowProps {
  round: Round;
  /** The participants' keys in seat order, separated by commas. */
  seatKeys: string;
  number: number;
  rules: GameRules;
  /** `seat` is the column that was touched, or 0. */
  onPress?: (roundId: string, seat: number) => void;
}

export const RoundTableRow = memo(function RoundTableRow({
  round,
  seatKeys,
  number,
  rules,
  profiles,
  pinnedStyle,
  onPress,
}: RoundTableRowProps): ReactElement {
  const touchedSeat = useRef(0);
  const pointsBySeat = seatKeys.split(',').map((key) => round.scores[key]?.points ?? null);
  const bestSeats = getLeaderSeats(rules, pointsBySeat);
  const points = pointsBySeat
    .map((value, seat) => `${profiles[seat]?.name ?? ''} ${formatNumber(value)}`)
    .join(', ');
  const cells = (
    <>
      <PinnedCell pinnedStyle={pinnedStyle} fill="surface">
        <AppText {...TEXT_PROPS} color="textMuted" isNumeric>
          {number}
        </AppText>
        {onPress && <Icon name="pencil-outline" size={13} color="textMuted" />}
      </PinnedCell>
      {pointsBySeat.map((value, seat) => {
        const isBest = bestSeats.includes(seat) && bestSeats.length < pointsBySeat.length;
        return (
          <Cell key={seat} onTouchStart={() => (touchedSeat.current = seat)}>
            <AppText
              {...TEXT_PROPS}
              weight={isBest ? 'bold' : 'regular'}
              color={value || isBest ? 'textPrimary' : 'textMuted'}
              isNumeric
            >
              {formatNumber(value)}
            </AppText>
          </Cell>
        );
      })}
    </>
  );

  if (!onPress)
    return (
      <StaticRow accessible aria-label={translate('matches.live.roundRow', { number, points })}>
        {cells}
      </StaticRow>
    );
  return (
    <PressableRow
      aria-label={translate('matches.live.editRound', { number, points })}
      onPress={() => {
        onPress(round.id, touchedSeat.current);
        touchedSeat.current = 0;
      }}
    >
      {cells}
    </PressableRow>
  );
});
