import type { ReactElement } from 'react';
import type { CorrectionAnswer, ImportedMatch } from '../../domain/import/types';
import { translate } from '../../translations/translate';
import { ChoiceQuestion } from './ChoiceQuestion';
import { ImportedMatchRow } from './ImportedMatchRow';
import { TruncatedList } from './TruncatedList';

interface CorrectionQuestionProps {
  matches: ImportedMatch[];
  isDateKnown: boolean;
  answer: CorrectionAnswer | null;
  onChange: (answer: CorrectionAnswer) => void;
}

/** Lists the matches that are similar to stored ones, and asks whether they are corrections. */
export function CorrectionQuestion({
  matches,
  isDateKnown,
  answer,
  onChange,
}: CorrectionQuestionProps): ReactElement {
  const count = matches.length;
  return (
    <>
      <TruncatedList
        title={translate('transfer.questions.corrections.similar', { count })}
        items={matches}
        visibleCount={3}
        renderItem={(match) => <ImportedMatchRow match={match} isDateKnown={isDateKnown} />}
      />
      <ChoiceQuestion
        title={translate('transfer.questions.corrections.title', { count })}
        choices={(['skip', 'add'] as const).map((choice) => ({
          answer: choice,
          title: translate(`transfer.questions.corrections.${choice}.title`, { count }),
          subtitle: translate(`transfer.questions.corrections.${choice}.hint`),
        }))}
        answer={answer}
        onChange={onChange}
      />
    </>
  );
}
