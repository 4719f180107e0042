import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Divider } from '../../../components/layout';
import { getLimitTexts, type LimitErrors } from '../../../domain/match/limitOverrides';
import type { Match } from '../../../domain/records/match';
import { usesRoundLimit } from '../../../domain/scoring';
import { summarizeRules } from '../../../formatters/ruleText';
import { translate } from '../../../translations/translate';
import { LimitFields } from './LimitFields';
import type { SetupForm } from './useMatchSetup';

const Limits = styled(Column)`
  padding: 12px 14px;
`;

interface MatchLimitsProps {
  form: SetupForm;
  errors: LimitErrors;
  rematchOf: Match | undefined;
  onChange: (changes: Partial<SetupForm>) => void;
}

/** The target and round limit of one match. A rematch offers those of the last one. */
export function MatchLimits({
  form,
  errors,
  rematchOf,
  onChange,
}: MatchLimitsProps): ReactElement | null {
  const { game, limitTexts } = form;
  const previousRules = rematchOf?.gameId === game.id ? rematchOf.ruleSnapshot : undefined;
  const canUsePreviousLimits =
    previousRules?.winRule === game.winRule &&
    isEqual(limitTexts, getLimitTexts(game)) &&
    !isEqual(limitTexts, getLimitTexts(previousRules));

  if (!usesRoundLimit(game.winRule)) return null;
  return (
    <>
      <Divider />
      <Limits $gap={6}>
        <LimitFields
          winRule={game.winRule}
          texts={limitTexts}
          errors={errors}
          onChange={(texts) => onChange({ limitTexts: { ...limitTexts, ...texts } })}
        />
        {canUsePreviousLimits ? (
          <Button
            variant="link"
            icon="history"
            label={translate('matches.new.previousLimits', {
              rules: summarizeRules(previousRules),
            })}
            onPress={() => onChange({ limitTexts: getLimitTexts(previousRules) })}
          />
        ) : (
          <AppText variant="small" color="textSecondary">
            {translate('matches.new.limitsHint')}
          </AppText>
        )}
      </Limits>
    </>
  );
}
