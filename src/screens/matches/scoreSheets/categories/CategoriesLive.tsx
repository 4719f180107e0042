import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../../components/Button';
import { getCategoryProgress } from '../../../../domain/scoreSheets/categories';
import {
  findNextEmptyCell,
  findNextTurn,
  isPlayedInTurns,
} from '../../../../domain/scoreSheets/categoriesEdits';
import { sumBy } from '../../../../domain/sumBy';
import { joinDetails } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { LiveFrame } from '../../live/LiveFrame';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetLiveProps } from '../types';
import { CategoryGrid } from './CategoryGrid';
import { useCellEditor } from './useCellEditor';

const Content = styled.View`
  flex: 1;
  padding: 10px ${({ theme }) => theme.gutter}px;
`;

export function CategoriesLive({ view }: ScoreSheetLiveProps): ReactElement {
  const { match, profiles } = view;
  const actions = useScoreActions(view);
  const editor = useCellEditor(view, actions);

  const { requiredCount, columns } = getCategoryProgress(match);
  const turn = isPlayedInTurns(match) ? findNextTurn(match) : null;
  const nextCell = isPlayedInTurns(match) ? null : findNextEmptyCell(match);
  const activeSeat = match.participants.find(({ key }) => key === turn?.key)?.seat;
  const subtitle = turn
    ? joinDetails(
        translate('categories.turnOf', { number: turn.turnIndex + 1, total: requiredCount }),
        translate('categories.toPlay', { name: profiles[activeSeat ?? 0]?.name ?? '' }),
      )
    : translate('categories.filledCount', {
        filled: sumBy(columns, ({ filledCount }) => filledCount),
        total: requiredCount * columns.length,
      });

  return (
    <LiveFrame
      view={view}
      actions={actions}
      subtitle={subtitle}
      isEntering={!!editor.sheet}
      footer={
        nextCell && (
          <Button
            variant="action"
            icon="dialpad"
            label={translate('categories.enterScores')}
            onPress={() => editor.openCell(nextCell.row.key, nextCell.key)}
          />
        )
      }
    >
      <Content>
        <CategoryGrid view={view} isLive activeSeat={activeSeat} onPressCell={editor.openCell} />
      </Content>
      {editor.sheet}
    </LiveFrame>
  );
}
