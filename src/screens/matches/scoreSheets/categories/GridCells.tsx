import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Row } from '../../../../components/layout';
import { useLocale } from '../../../../components/LocaleContext';
import { Touchable } from '../../../../components/Touchable';
import { formatNumber } from '../../../../formatters/format';
import type { AppTheme, ColorName } from '../../../../theme/themes';
import type { GridCell, GridRow } from './gridRows';

export const MAX_GRID_FONT_SCALE = 1.3;

const MIN_WIDTH_FOR_LARGE_LABEL = 130;
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };
const CELL_STYLE: ViewStyle = { flex: 1, alignItems: 'center', justifyContent: 'center' };
const DIE_ICONS: IconName[] = [
  'dice-1-outline',
  'dice-2-outline',
  'dice-3-outline',
  'dice-4-outline',
  'dice-5-outline',
  'dice-6-outline',
];
const TONE_COLORS: Record<NonNullable<GridCell['tone']>, ColorName> = {
  muted: 'textMuted',
  loss: 'errorText',
  earned: 'successText',
  note: 'textSecondary',
};

const RowContainer = styled(Row)<{ $height: number; $isDerived: boolean }>`
  align-items: stretch;
  height: ${({ $height }) => $height}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme, $isDerived }) => theme.colors[$isDerived ? 'surfaceMuted' : 'surface']};
`;

const Label = styled(Row)`
  flex: 1;
  padding: 0 2px 0 10px;
`;

/** In the dark theme a player's color is too dim for an outline, so its fill is more opaque. */
function getEmptyBoxFill(theme: AppTheme, color: string | undefined): string {
  if (!color) return theme.colors.surfaceMuted;
  const hexAlpha = theme.isDark ? '66' : '14';
  return `${color}${hexAlpha}`;
}

const EmptyBox = styled.View<{ $color?: string }>`
  width: 76%;
  max-width: 48px;
  height: 28px;
  align-items: center;
  justify-content: center;
  border: 1.5px solid ${({ $color }) => $color ?? 'transparent'};
  border-radius: 8px;
  background-color: ${({ theme, $color }) => getEmptyBoxFill(theme, $color)};
`;

interface RowProps {
  row: GridRow;
  height: number;
}

/** Hidden from screen readers, since each cell's label names its row. */
export function GridRowLabel({ row, height, width }: RowProps & { width: number }): ReactElement {
  const isDerived = row.rowKey === null;
  const dieIcon = row.dieFace ? DIE_ICONS[row.dieFace - 1] : undefined;
  return (
    <RowContainer $height={height} $isDerived={isDerived} aria-hidden>
      <Label $gap={6}>
        {dieIcon && <Icon name={dieIcon} size={18} color="textSecondary" />}
        <AppText
          {...TEXT_PROPS}
          variant={isDerived || width < MIN_WIDTH_FOR_LARGE_LABEL ? 'small' : 'body'}
          weight={isDerived ? 'semibold' : 'regular'}
          numberOfLines={2}
        >
          {row.label}
        </AppText>
      </Label>
    </RowContainer>
  );
}

function renderCellContent(
  { text, tone, activeColor }: GridCell,
  isEditable: boolean,
): ReactElement {
  if (text === undefined && isEditable)
    return (
      <EmptyBox $color={activeColor}>
        {!!activeColor && <Icon name="plus" size={16} color="textPrimary" />}
      </EmptyBox>
    );
  return (
    <AppText
      {...TEXT_PROPS}
      variant={tone === 'note' ? 'caption' : 'heading'}
      weight={text === undefined || tone === 'muted' || tone === 'note' ? 'regular' : 'semibold'}
      color={text === undefined ? 'textMuted' : tone && TONE_COLORS[tone]}
      align="center"
      isNumeric
    >
      {text ?? formatNumber(null)}
    </AppText>
  );
}

interface GridRowCellsProps extends RowProps {
  /** Must keep its identity between renders, or every row renders again. */
  onPressCell?: (rowKey: string, participantKey: string) => void;
}

export const GridRowCells = memo(function GridRowCells({
  row: { rowKey, cells },
  height,
  onPressCell,
}: GridRowCellsProps): ReactElement {
  // Subscribes this memoized component to language changes.
  useLocale();
  return (
    <RowContainer $height={height} $isDerived={rowKey === null} $gap={0}>
      {cells.map((cell) => {
        const { participantKey, accessibilityLabel } = cell;
        const cellProps = { style: CELL_STYLE, 'aria-label': accessibilityLabel };
        return rowKey !== null && onPressCell ? (
          <Touchable
            key={participantKey}
            {...cellProps}
            onPress={() => onPressCell(rowKey, participantKey)}
          >
            {renderCellContent(cell, true)}
          </Touchable>
        ) : (
          <View key={participantKey} {...cellProps} accessible>
            {renderCellContent(cell, false)}
          </View>
        );
      })}
    </RowContainer>
  );
}, isEqual);
