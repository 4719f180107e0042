import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { Fill, Row } from '../../../../components/layout';
import type { BidFormula } from '../../../../domain/records/scoreSheet';
import { BAG_LIMIT } from '../../../../domain/scoreSheets/bidsFormulas';
import { formatNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { MarkPill, PANEL_TEXT_PROPS } from '../../scoring/PanelMarks';
import type { Bid } from './bidText';
import { formatBid } from './bidText';

export const DEALER_ICON = 'cards-playing-outline';
export const BAG_ROW_HEIGHT = 18;
export const MEMBER_ROW_HEIGHT = 32;
const MIN_WIDTH_FOR_DEALER_LABEL = 160;
const MIN_WIDTH_FOR_BAG_DOTS = 130;

const MemberContainer = styled(Row)`
  min-height: ${MEMBER_ROW_HEIGHT}px;
  padding: 0 8px;
`;

// Darkens the panel's color, whichever it is.
const MemberBackground = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-radius: 8px;
  opacity: 0.4;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const MemberName = styled(Row)`
  flex: 1;
  min-width: 0;
`;

const BagDot = styled.View<{ $isFilled: boolean }>`
  flex: 1;
  max-width: 7px;
  aspect-ratio: 1;
  border-radius: 4px;
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'onColor' : 'onColorBorder']};
`;

interface BagRowProps {
  bagCount: number;
  panelWidth: number;
}

export function BagRow({ bagCount, panelWidth }: BagRowProps): ReactElement {
  return (
    <Row $gap={6}>
      {panelWidth >= MIN_WIDTH_FOR_BAG_DOTS && (
        <Fill>
          <Row $gap={2}>
            {Array.from({ length: BAG_LIMIT }, (_, index) => (
              <BagDot key={index} $isFilled={index < bagCount} />
            ))}
          </Row>
        </Fill>
      )}
      <AppText {...PANEL_TEXT_PROPS} variant="small" weight="semibold">
        {translate('bids.bagCount', { count: bagCount })}
      </AppText>
    </Row>
  );
}

interface MemberRowProps {
  name: string;
  formula: BidFormula;
  bid: Bid | undefined;
  isDealer: boolean;
  panelWidth: number;
}

export function MemberRow({
  name,
  formula,
  bid,
  isDealer,
  panelWidth,
}: MemberRowProps): ReactElement {
  const hasDealerLabel = panelWidth >= MIN_WIDTH_FOR_DEALER_LABEL && !bid?.isBlind;
  return (
    <MemberContainer $gap={4}>
      <MemberBackground />
      <MemberName $gap={4}>
        <AppText {...PANEL_TEXT_PROPS}>{name}</AppText>
        {isDealer && (
          <MarkPill
            icon={DEALER_ICON}
            label={hasDealerLabel ? translate('matches.live.deals') : undefined}
          />
        )}
      </MemberName>
      <AppText
        {...PANEL_TEXT_PROPS}
        variant={bid?.isBlind ? 'small' : 'heading'}
        weight="bold"
        isNumeric
      >
        {bid ? formatBid(formula, bid) : formatNumber(null)}
      </AppText>
    </MemberContainer>
  );
}
