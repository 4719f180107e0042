import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { AvatarStack } from '../../../../components/Avatar';
import { Column, Fill, Row } from '../../../../components/layout';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Touchable } from '../../../../components/Touchable';
import { formatNumber, formatSignedNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { FittedTotal } from '../../scoring/FittedTotal';
import { getTileWidth } from '../../scoring/panelLayout';
import {
  MarkPill,
  PANEL_TEXT_PROPS,
  RankMark,
  ScoreTile,
  type PanelMark,
} from '../../scoring/PanelMarks';
import { describeStanding, getPanelColor, type Standing } from '../../scoring/standings';
import type { CounterLayout } from './counterLayout';

const MAX_SEGMENT_COUNT = 15;
const MIN_FREE_WIDTH_FOR_LATEST_POINTS = 44;

const Panel = styled.View<{ $color: string; $layout: CounterLayout }>`
  width: ${({ $layout }) => $layout.panelWidth}px;
  gap: 8px;
  padding: ${({ $layout }) => $layout.padding}px;
  border-radius: 16px;
  background-color: ${({ $color }) => $color};
`;

const LatestPointsArea = styled.View`
  position: absolute;
  top: 5px;
  right: 8px;
`;

/** One segment per point for a `target` up to `MAX_SEGMENT_COUNT`, and otherwise a plain bar. */
function TargetBar({
  fraction,
  target,
}: {
  fraction: number;
  target: number | null;
}): ReactElement {
  const { onColor, onColorBorder } = useTheme().colors;
  if (target === null || target > MAX_SEGMENT_COUNT)
    return <ProgressBar fraction={fraction} color={onColor} trackColor={onColorBorder} />;
  return (
    <Row $gap={3}>
      {Array.from({ length: target }, (_, index) => {
        const backgroundColor = index < Math.round(fraction * target) ? onColor : onColorBorder;
        return (
          <View key={index} style={{ flex: 1, height: 6, borderRadius: 3, backgroundColor }} />
        );
      })}
    </Row>
  );
}

interface CounterPanelProps {
  standing: Standing;
  shortName: string;
  target: number | null;
  mark: PanelMark | undefined;
  /** The newest entry, if it is this participant's. */
  latestPoints: number | undefined;
  layout: CounterLayout;
  /** The points that a tap on the total adds. */
  tilePoints: number;
  /** Absent while the participant cannot score. */
  onPressTile: (() => void) | undefined;
  /** The step buttons. */
  children: ReactNode;
}

export function CounterPanel({
  standing,
  shortName,
  target,
  mark,
  latestPoints,
  layout,
  tilePoints,
  onPressTile,
  children,
}: CounterPanelProps): ReactElement {
  const theme = useTheme();
  const { profile, total, rank, hasLeft, progress } = standing;
  const { isCompact, tileWidth, tileHeight, fontSize } = layout;
  const latestText = latestPoints !== undefined && formatSignedNumber(latestPoints);
  const freeWidth = tileWidth - getTileWidth(fontSize, formatNumber(total).length);
  const showsLatestPoints = !isCompact || freeWidth >= MIN_FREE_WIDTH_FOR_LATEST_POINTS;
  const statusText = hasLeft ? translate('matches.live.hasLeft') : progress?.label;
  const bar = progress && <TargetBar fraction={progress.fraction} target={target} />;
  const name = (
    <Fill>
      <AppText
        {...PANEL_TEXT_PROPS}
        variant={isCompact ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.2}
      >
        {shortName}
      </AppText>
    </Fill>
  );
  const tile = (
    <ScoreTile style={{ width: tileWidth, height: tileHeight }}>
      <FittedTotal total={total} size={fontSize} />
      {showsLatestPoints && (
        <LatestPointsArea>
          <AppText
            variant={isCompact ? 'small' : 'title'}
            weight="bold"
            isNumeric
            allowFontScaling={false}
            style={{ color: theme.isDark ? theme.colors.onScoreTile : profile.color }}
          >
            {latestText}
          </AppText>
        </LatestPointsArea>
      )}
    </ScoreTile>
  );

  return (
    <Panel $color={getPanelColor(standing, theme)} $layout={layout}>
      <Touchable
        aria-label={describeStanding(standing)}
        accessibilityHint={
          onPressTile && translate('matches.counter.tileHint', { points: formatNumber(tilePoints) })
        }
        onPress={() => onPressTile?.()}
      >
        {isCompact ? (
          <Row>
            <Fill>
              <Column $gap={6}>
                <Row $gap={4}>
                  {name}
                  {mark && <MarkPill icon={mark.icon} />}
                  <AppText {...PANEL_TEXT_PROPS} variant="small" weight="bold" isNumeric>
                    {hasLeft && statusText}
                  </AppText>
                  <RankMark rank={rank} size={18} />
                </Row>
                {bar}
              </Column>
            </Fill>
            {tile}
          </Row>
        ) : (
          <Column>
            <Row>
              <AvatarStack members={profile.members} size={28} maxCount={2} />
              {name}
              {mark && <MarkPill icon={mark.icon} />}
              <AppText {...PANEL_TEXT_PROPS} variant="small" weight="semibold" isNumeric>
                {statusText}
              </AppText>
              <RankMark rank={rank} size={22} isBrief={!!statusText} />
            </Row>
            {tile}
            {bar}
          </Column>
        )}
      </Touchable>
      {children}
    </Panel>
  );
}
