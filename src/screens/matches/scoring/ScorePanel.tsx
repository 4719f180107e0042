import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Fill, Row } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { formatSignedNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { FittedTotal } from './FittedTotal';
import { PANEL_PADDING, type PanelLayout } from './panelLayout';
import {
  MarkPill,
  PANEL_TEXT_PROPS,
  PanelRing,
  RankMark,
  ScoreTile,
  type PanelMark,
} from './PanelMarks';
import { describeStanding, getPanelColor, type Standing } from './standings';

const MIN_WIDTH_FOR_TWO_DETAILS = 135;

const Panel = styled(Touchable)<{ $color: string; $layout: PanelLayout }>`
  width: ${({ $layout }) => $layout.panelWidth}px;
  gap: ${({ $layout }) => ($layout.isCompact ? 4 : 7)}px;
  padding: ${({ $layout }) => ($layout.isCompact ? 6 : 10)}px ${PANEL_PADDING}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ $color }) => $color};
`;

const DetailRow = styled(Row)`
  min-height: 18px;
`;

/** What a score sheet adds to a participant's panel. */
export interface PanelDetails {
  mark?: PanelMark;
  /** Draws a ring around the panel. */
  isActive?: boolean;
  /** Replaces the progress text, in full and compact panels: "Phase 3", "Bid 2". */
  caption?: string;
  /** Drawn at the bottom of the panel, which is one button. Reserve room with `extraHeight`. */
  renderExtra?: (layout: PanelLayout) => ReactNode;
  /** What `renderExtra` shows, for screen readers. */
  extraLabel?: string;
}

interface ScorePanelProps {
  standing: Standing;
  /** The name as it fits the panel. */
  shortName: string;
  details: PanelDetails;
  layout: PanelLayout;
  seat: number;
  /** Keep its identity, or every panel renders again. */
  onPress: (seat: number) => void;
}

export const ScorePanel = memo(function ScorePanel({
  standing,
  shortName,
  details,
  layout,
  seat,
  onPress,
}: ScorePanelProps): ReactElement {
  useLocale();
  const theme = useTheme();
  const { total, rank, lastPoints, hasLeft, progress } = standing;
  const { mark, isActive, renderExtra, extraLabel } = details;
  const caption = hasLeft ? translate('matches.live.hasLeft') : details.caption;
  const isWide = layout.panelWidth >= MIN_WIDTH_FOR_TWO_DETAILS;
  const footerText = caption ?? (mark ? undefined : progress?.label);

  const name = (
    <AppText {...PANEL_TEXT_PROPS} size={layout.nameFontSize} weight="bold">
      {shortName}
    </AppText>
  );
  const tile = (
    <ScoreTile style={{ width: layout.tileWidth, height: layout.tileHeight }}>
      <FittedTotal total={total} size={layout.fontSize} />
    </ScoreTile>
  );
  const progressBar = progress && (
    <ProgressBar
      fraction={progress.fraction}
      color={theme.colors.onColor}
      trackColor={theme.colors.onColorBorder}
    />
  );

  return (
    <Panel
      $color={getPanelColor(standing, theme)}
      $layout={layout}
      aria-label={describeStanding(standing, details.caption, extraLabel)}
      accessibilityHint={translate('matches.live.panelHint')}
      onPress={() => onPress(seat)}
    >
      {isActive && <PanelRing />}
      {layout.isCompact ? (
        <Row $gap={6}>
          <Fill>
            {name}
            <DetailRow $gap={4}>
              {mark && <MarkPill icon={mark.icon} />}
              {!(mark && caption) && <RankMark rank={rank} size={16} />}
              {caption ? (
                <AppText {...PANEL_TEXT_PROPS} variant="caption">
                  {caption}
                </AppText>
              ) : (
                progressBar && <Fill>{progressBar}</Fill>
              )}
            </DetailRow>
          </Fill>
          {tile}
        </Row>
      ) : (
        <>
          <Row $gap={4}>
            <Fill>{name}</Fill>
            <RankMark rank={rank} size={20} />
          </Row>
          {tile}
          {progressBar}
          <DetailRow $gap={4}>
            {mark && <MarkPill icon={mark.icon} label={caption ? undefined : mark.label} />}
            <Fill>
              {!!footerText && (
                <AppText {...PANEL_TEXT_PROPS} variant="small">
                  {footerText}
                </AppText>
              )}
            </Fill>
            {lastPoints !== null && (isWide || !(mark ?? footerText)) && (
              <AppText {...PANEL_TEXT_PROPS} variant="small" weight="bold" isNumeric>
                {formatSignedNumber(lastPoints)}
              </AppText>
            )}
          </DetailRow>
        </>
      )}
      {renderExtra?.(layout)}
    </Panel>
  );
}, isEqual);
