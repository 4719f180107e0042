import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';
import { ScoreSheetDetail } from '../scoreSheets/ScoreSheetDetail';

/** The score sheet, which is read-only until the user asks to correct it. */
export function ScoresSection({ view }: { view: MatchView }): ReactElement {
  const [isEditable, setIsEditable] = useState(false);
  const isRounds = view.match.ruleSnapshot.scoreSheet.kind === 'rounds';
  return (
    <Section
      title={translate(isRounds ? 'matches.detail.rounds' : 'matches.detail.scoreSheet')}
      action={{
        label: translate(isEditable ? 'common.done' : 'matches.detail.correctScores'),
        onPress: () => setIsEditable(!isEditable),
      }}
    >
      {isEditable && (
        <AppText variant="small" color="textSecondary">
          {translate('matches.detail.correctHint')}
        </AppText>
      )}
      <ScoreSheetDetail view={view} isEditable={isEditable} />
    </Section>
  );
}
