import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Card, Fill, Row } from '../../components/layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { translate } from '../../translations/translate';
import { describeLimits } from './importText';

export const SOURCE_ICONS = {
  bgStats: 'dice-multiple-outline',
  spreadsheet: 'file-table-outline',
  tallycup: 'trophy-outline',
} as const;

const TableRow = styled(Row)<{ $isHeader: boolean }>`
  padding: 8px 14px;
  background-color: ${({ theme, $isHeader }) => theme.colors[$isHeader ? 'surfaceMuted' : 'surface']};
`;

const DateCell = styled.View`
  flex: 2;
`;

function ExampleTable({ layout }: { layout: 'matchRows' | 'participantRows' }): ReactElement {
  const rows = translate(`transfer.start.examples.${layout}`).split('\n');
  return (
    <Section title={translate(`transfer.formats.${layout}`)}>
      <Card>
        {rows.map((row, rowIndex) => (
          <TableRow key={row} $isHeader={rowIndex === 0} $gap={4} accessible>
            {row.split(',').map((cell, columnIndex) => {
              const Cell = columnIndex === 0 ? DateCell : Fill;
              return (
                <Cell key={columnIndex}>
                  <AppText
                    variant="small"
                    weight={rowIndex === 0 ? 'semibold' : 'regular'}
                    color={rowIndex === 0 ? 'textSecondary' : 'textPrimary'}
                    maxFontSizeMultiplier={1.1}
                    isNumeric
                  >
                    {cell}
                  </AppText>
                </Cell>
              );
            })}
          </TableRow>
        ))}
      </Card>
    </Section>
  );
}

/** What can be imported, shown before a file is chosen. */
export function ImportIntroduction(): ReactElement {
  return (
    <ScrollContent>
      <Section title={translate('transfer.start.title')}>
        <ListCard>
          {(['bgStats', 'spreadsheet', 'tallycup'] as const).map((source) => (
            <ListRow
              key={source}
              title={translate(`transfer.start.sources.${source}.title`)}
              subtitle={translate(`transfer.start.sources.${source}.hint`)}
              leading={<IconTile name={SOURCE_ICONS[source]} />}
            />
          ))}
        </ListCard>
      </Section>
      <ExampleTable layout="matchRows" />
      <ExampleTable layout="participantRows" />
      <AppText variant="small" color="textSecondary">
        {translate('transfer.start.otherLayouts')}
      </AppText>
      <Notice tone="info" message={describeLimits()} />
    </ScrollContent>
  );
}
