import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { WrappingRow } from '../../components/layout';
import { Section } from '../../components/Section';
import { listDistinctNames } from '../../domain/import/csv/matchCells';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/names';
import { useAppSelector } from '../../store/hooks';
import { selectSelectablePlayers } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';

const MAX_OFFERED_COUNT = 40;

interface PlayersQuestionProps {
  winnerNames: string[];
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
}

/** Offers the sheet's winners, then the account's other players, who may never have won. */
export function PlayersQuestion({
  winnerNames,
  selectedNames,
  onChange,
}: PlayersQuestionProps): ReactElement {
  const accountNames = useAppSelector(selectSelectablePlayers).map(({ name }) => name);
  const names = listDistinctNames([...winnerNames, ...accountNames]).slice(0, MAX_OFFERED_COUNT);
  return (
    <Section title={translate('transfer.questions.players')}>
      <AppText variant="small" color="textSecondary">
        {translate(`transfer.questions.${names.length > 1 ? 'playersHint' : 'noOtherPlayers'}`)}
      </AppText>
      <WrappingRow>
        {names.map((name) => {
          const isSelected = selectedNames.includes(name);
          const toggleName = (): void =>
            onChange(
              names.filter((other) =>
                other === name ? !isSelected : selectedNames.includes(other),
              ),
            );
          return (
            <Chip
              key={name}
              role="checkbox"
              aria-checked={isSelected}
              label={truncateText(name, MAX_NAME_LENGTH)}
              trailingIcon={isSelected ? 'check' : 'plus'}
              isHighlighted={isSelected}
              onPress={toggleName}
            />
          );
        })}
      </WrappingRow>
    </Section>
  );
}
