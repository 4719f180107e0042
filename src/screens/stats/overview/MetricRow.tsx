import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { WrappingRow } from '../../../components/layout';
import type { Metric } from '../../../formatters/statsText';

/** Five metrics that overflow one line wrap as three and two. */
const GROUP_SIZE = 3;

const Container = styled(WrappingRow)`
  align-items: flex-start;
  margin: 0 -8px;
`;

const Group = styled(WrappingRow)<{ $tileCount: number }>`
  flex-grow: ${({ $tileCount }) => $tileCount};
  max-width: 100%;
  align-items: flex-start;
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
  const groups = [metrics.slice(0, GROUP_SIZE), metrics.slice(GROUP_SIZE)].filter(
    (group) => group.length > 0,
  );
  return (
    <Container>
      {groups.map((group, index) => (
        <Group key={index} $tileCount={group.length}>
          {group.map(({ label, value }) => (
            <Tile
              key={label}
              accessible
              aria-label={`${describeLabel?.(label) ?? label}: ${value}`}
            >
              <AppText variant="title" isNumeric>
                {value}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {label}
              </AppText>
            </Tile>
          ))}
        </Group>
      ))}
    </Container>
  );
}
