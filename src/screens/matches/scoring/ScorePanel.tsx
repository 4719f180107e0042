import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { Profile } from '../../../domain/roster/profiles';
import { formatNumber, formatOrdinal, formatSignedNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { FittedTotal } from './FittedTotal';
import { PANEL_PADDING, type PanelLayout } from './panelLayout';

const MIN_WIDTH_FOR_LAST_POINTS = 135;
const MIN_WIDTHS_FOR_LARGE_NAME = { compact: 220, full: 150 };

const Panel = styled(Touchable)<{ $color: string; $layout: PanelLayout }>`
  width: ${({ $layout }) => $layout.panelWidth}px;
  gap: ${({ $layout }) => ($layout.isCompact ? 4 : 7)}px;
  padding: ${({ $layout }) => ($layout.isCompact ? 6 : 10)}px ${PANEL_PADDING}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ $color }) => $color};
`;

const Tile = styled.View<{ $layout: PanelLayout }>`
  width: ${({ $layout }) => $layout.tileWidth}px;
  height: ${({ $layout }) => $layout.tileHeight}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $layout, theme }) => ($layout.isCompact ? 8 : theme.radii.tile)}px;
  background-color: ${({ theme }) => theme.colors.scoreTile};
`;

interface ScorePanelProps {
  profile: Profile;
  total: number;
  /** `null` before the first round. */
  rank: number | null;
  lastPoints: number | null;
  progress: { fraction: number; label: string } | null;
  layout: PanelLayout;
  onPress: () => void;
}

export function ScorePanel({
  profile,
  total,
  rank,
  lastPoints,
  progress,
  layout,
  onPress,
}: ScorePanelProps): ReactElement {
  const { colors } = useTheme();
  const textProps = { color: 'onColor', numberOfLines: 1, maxFontSizeMultiplier: 1.4 } as const;
  const label = translate('matches.live.panelLabel', {
    name: profile.name,
    total: formatNumber(total),
  });
  const rankLabel = rank === 1 ? translate('matches.live.leading') : formatOrdinal(rank ?? 0);

  const minWidth = MIN_WIDTHS_FOR_LARGE_NAME[layout.isCompact ? 'compact' : 'full'];
  const name = (
    <AppText {...textProps} size={layout.panelWidth < minWidth ? 13 : 16} weight="bold">
      {profile.name}
    </AppText>
  );
  const rankMark =
    rank === 1 ? (
      <Icon name="crown" size={layout.isCompact ? 16 : 20} color="trophy" />
    ) : (
      rank !== null && (
        <AppText {...textProps} variant="caption" weight="semibold" isNumeric>
          {rankLabel}
        </AppText>
      )
    );
  const tile = (
    <Tile $layout={layout}>
      <FittedTotal total={total} size={layout.fontSize} />
    </Tile>
  );
  const progressBar = progress && (
    <ProgressBar
      fraction={progress.fraction}
      color={colors.onColor}
      trackColor={colors.onColorBorder}
    />
  );

  return (
    <Panel
      $color={profile.color}
      $layout={layout}
      aria-label={
        rank === null ? label : translate('matches.live.panelRank', { label, rank: rankLabel })
      }
      accessibilityHint={translate('matches.live.panelHint')}
      onPress={() => onPress()}
    >
      {layout.isCompact ? (
        <Row $gap={6}>
          <Fill>
            {name}
            <Row $gap={6}>
              {rankMark}
              <Fill>{progressBar}</Fill>
            </Row>
          </Fill>
          {tile}
        </Row>
      ) : (
        <>
          <Row $gap={4}>
            <Fill>{name}</Fill>
            {rankMark}
          </Row>
          {tile}
          {progressBar}
          <Row $gap={4}>
            <Fill>
              {progress && (
                <AppText {...textProps} variant="small">
                  {progress.label}
                </AppText>
              )}
            </Fill>
            {lastPoints !== null &&
              (!progress || layout.panelWidth >= MIN_WIDTH_FOR_LAST_POINTS) && (
                <AppText {...textProps} variant="small" weight="bold" isNumeric>
                  {formatSignedNumber(lastPoints)}
                </AppText>
              )}
          </Row>
        </>
      )}
    </Panel>
  );
}
