import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { hasOwnSheet } from '../../../domain/match/plainSheet';
import { describeScoring } from '../../../formatters/scoringText';
import { translate } from '../../../translations/translate';
import type { SetupForm } from './useMatchSetup';

const Description = styled(AppText)`
  padding: 12px 14px;
`;

interface ScoringSectionProps {
  form: SetupForm;
  onChange: (changes: Partial<SetupForm>) => void;
}

/** Explains the game's score sheet, and offers the plain one instead. */
export function ScoringSection({
  form: { game, isPlainSheet },
  onChange,
}: ScoringSectionProps): ReactElement {
  return (
    <Section title={translate('matches.new.howScored')}>
      <ListCard>
        <Description color={isPlainSheet ? 'textMuted' : 'textSecondary'}>
          {describeScoring(game)}
        </Description>
        {hasOwnSheet(game) && (
          <SwitchRow
            title={translate('matches.new.plainSheet')}
            subtitle={translate('matches.new.plainSheetHint')}
            value={isPlainSheet}
            onChange={(value) => onChange({ isPlainSheet: value })}
          />
        )}
      </ListCard>
    </Section>
  );
}
