import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { formatOrdinal } from '../../../formatters/format';

export const PANEL_TEXT_PROPS = {
  color: 'onColor',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
} as const;

const Pill = styled(Row)`
  flex-shrink: 1;
  padding: 1px 6px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.lightFill};
`;

/** Says who deals, or whose turn it is. */
export interface PanelMark {
  icon: IconName;
  label: string;
}

export function MarkPill({ icon, label }: { icon: IconName; label?: string }): ReactElement {
  return (
    <Pill $gap={3}>
      <Icon name={icon} size={14} color="onLightFill" />
      {label !== undefined && (
        <AppText {...PANEL_TEXT_PROPS} variant="caption" weight="semibold" color="onLightFill">
          {label}
        </AppText>
      )}
    </Pill>
  );
}

/** `rank` is `null` before the first score. */
export function RankMark({
  rank,
  size,
}: {
  rank: number | null;
  size: number;
}): ReactElement | null {
  if (rank === null) return null;
  if (rank === 1) return <Icon name="crown" size={size} color="trophy" />;
  return (
    <AppText {...PANEL_TEXT_PROPS} variant="caption" weight="semibold" isNumeric>
      {formatOrdinal(rank)}
    </AppText>
  );
}
