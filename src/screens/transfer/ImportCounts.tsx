import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Fill, Row } from '../../components/layout';
import { formatNumber } from '../../formatters/format';

const Container = styled(Row)`
  align-items: flex-start;
  padding: 14px 8px;
`;

interface ImportCountsProps {
  /** A `null` count is not known yet. */
  counts: { label: string; count: number | null }[];
}

export function ImportCounts({ counts }: ImportCountsProps): ReactElement {
  return (
    <Container>
      {counts.map(({ label, count }, index) => (
        <Fill key={index} accessible aria-label={`${formatNumber(count)} ${label}`}>
          <AppText variant="display" align="center" isNumeric maxFontSizeMultiplier={1.2}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </Fill>
      ))}
    </Container>
  );
}
