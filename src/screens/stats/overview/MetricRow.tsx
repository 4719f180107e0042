import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { WrappingRow } from '../../../components/layout';
import type { Metric } from '../../../formatters/statsText';

const Container = styled(WrappingRow)`
  align-items: flex-start;
  margin: 0 -8px;
`;

// Tiles are as wide as their content and wrap, so that no metric is ever cut.
const Tile = styled.View`
  flex-grow: 1;
  min-width: 40px;
  max-width: 100%;
  align-items: center;
`;

interface MetricRowProps {
  metrics: readonly Metric[];
  /** The label for screen readers, where the label alone is ambiguous. */
  describeLabel?: (label: string) => string;
}

export function MetricRow({ metrics, describeLabel }: MetricRowProps): ReactElement {
  return (
    <Container $gap={8}>
      {metrics.map(({ label, value }) => (
        <Tile key={label} accessible aria-label={`${describeLabel?.(label) ?? label}: ${value}`}>
          <AppText variant="title" isNumeric>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </Tile>
      ))}
    </Container>
  );
}
