import isEqual from 'fast-deep-equal';
import { memo, useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/themes';
import type { TableCell, TableRow } from './tableRows';

export const ROW_HEIGHT = 46;
export const NUMBER_COLUMN_WIDTH = 62;
export const MAX_TABLE_FONT_SCALE = 1.4;

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE };
// Two lines have less room to grow.
const CAPTIONED_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
const CAPTION_PROPS = {
  ...CAPTIONED_TEXT_PROPS,
  variant: 'caption',
  color: 'textSecondary',
} as const;
const TONE_COLORS: Partial<Record<NonNullable<TableCell['tone']>, ColorName>> = {
  muted: 'textMuted',
  loss: 'errorText',
};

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

// Not styled components, because a table renders dozens of cells.
const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  heading: { flexDirection: 'row', gap: 4 },
  pinnedCell: { width: NUMBER_COLUMN_WIDTH, zIndex: 1, paddingHorizontal: 0 },
});

const NextBox = styled.View`
  width: 44px;
  height: 28px;
  border: 2px solid ${({ theme }) => theme.colors.accent};
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

interface ColumnLayout {
  width: number;
  /** How many columns to render, from the first. */
  count: number;
  /** The horizontal scroll position, which offsets the pinned cell. `null` if all columns fit. */
  scrollOffset: Animated.Value | null;
}

interface PinnedCellProps extends Pick<ColumnLayout, 'scrollOffset'> {
  fill: ColorName;
  children: ReactNode;
}

function PinnedCell({ scrollOffset, fill, children }: PinnedCellProps): ReactElement {
  const { colors } = useTheme();
  if (!scrollOffset) return <View style={[styles.cell, styles.pinnedCell]}>{children}</View>;
  const style = { backgroundColor: colors[fill], transform: [{ translateX: scrollOffset }] };
  return <Animated.View style={[styles.cell, styles.pinnedCell, style]}>{children}</Animated.View>;
}

interface RoundTableHeaderProps {
  title: string;
  headings: readonly { name: string; color: string }[];
  columns: ColumnLayout;
}

export const RoundTableHeader = memo(function RoundTableHeader({
  title,
  headings,
  columns: { width, count, scrollOffset },
}: RoundTableHeaderProps): ReactElement {
  useLocale();
  const textProps = { ...CAPTION_PROPS, variant: 'small', weight: 'semibold' } as const;
  return (
    <HeaderRow aria-hidden>
      <PinnedCell scrollOffset={scrollOffset} fill="surfaceMuted">
        <AppText {...textProps}>{title}</AppText>
      </PinnedCell>
      {headings.slice(0, count).map(({ name, color }, seat) => (
        <View key={seat} style={[styles.cell, styles.heading, { width }]}>
          <ColorDot $color={color} />
          <AppText {...textProps}>{name}</AppText>
        </View>
      ))}
    </HeaderRow>
  );
}, isEqual);

function renderCellContent({ text, caption, tone }: TableCell): ReactElement {
  if (tone === 'next') return <NextBox />;
  return (
    <>
      <AppText
        {...(caption ? CAPTIONED_TEXT_PROPS : TEXT_PROPS)}
        weight={tone === 'best' ? 'bold' : 'regular'}
        color={tone && TONE_COLORS[tone]}
        isNumeric
      >
        {text}
      </AppText>
      {!!caption && <AppText {...CAPTION_PROPS}>{caption}</AppText>}
    </>
  );
}

interface RoundTableRowProps {
  row: TableRow;
  columns: ColumnLayout;
  /** `seat` is the column that was touched, or 0. */
  onPress?: (roundId: string, seat: number) => void;
}

export const RoundTableRow = memo(function RoundTableRow({
  row: { roundId, heading, caption, cells, accessibilityLabel },
  columns: { width, count, scrollOffset },
  onPress,
}: RoundTableRowProps): ReactElement {
  useLocale();
  const touchedSeat = useRef(0);
  const content = (
    <>
      <PinnedCell scrollOffset={scrollOffset} fill="surface">
        <AppText {...CAPTIONED_TEXT_PROPS} variant="small" color="textMuted" isNumeric>
          {heading}
        </AppText>
        {!!caption && <AppText {...CAPTION_PROPS}>{caption}</AppText>}
      </PinnedCell>
      {cells.slice(0, count).map((cell, seat) => (
        <View
          key={seat}
          style={[styles.cell, { width }]}
          onTouchStart={() => (touchedSeat.current = seat)}
        >
          {renderCellContent(cell)}
        </View>
      ))}
    </>
  );

  if (!onPress)
    return (
      <StaticRow accessible aria-label={accessibilityLabel}>
        {content}
      </StaticRow>
    );
  return (
    <PressableRow
      aria-label={accessibilityLabel}
      onPress={() => {
        onPress(roundId, touchedSeat.current);
        touchedSeat.current = 0;
      }}
    >
      {content}
    </PressableRow>
  );
}, isEqual);
