import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Divider, Row } from '../../../components/layout';
import { SwitchRow } from '../../../components/SwitchRow';
import { getLimitTexts, type LimitErrors } from '../../../domain/match/limitOverrides';
import { hasOwnSheet } from '../../../domain/match/plainSheet';
import type { Match } from '../../../domain/records/match';
import { usesRoundLimit } from '../../../domain/scoring';
import { summarizeRules } from '../../../formatters/ruleText';
import { translate } from '../../../translations/translate';
import { LimitFields } from './LimitFields';
import type { SetupForm } from './useMatchSetup';

const Limits = styled(Column)`
  padding: 12px 14px;
`;

interface RuleOptionsProps {
  form: SetupForm;
  errors: LimitErrors;
  rematchOf: Match | undefined;
  onChange: (changes: Partial<SetupForm>) => void;
}

/** The rows under the game that change its rules for one match. */
export function RuleOptions({ form, errors, rematchOf, onChange }: RuleOptionsProps): ReactElement {
  const { game, limitTexts, isPlainSheet } = form;
  const previousRules = rematchOf?.gameId === game.id ? rematchOf.ruleSnapshot : undefined;
  const offersPreviousLimits =
    previousRules?.winRule === game.winRule &&
    isEqual(limitTexts, getLimitTexts(game)) &&
    !isEqual(limitTexts, getLimitTexts(previousRules));

  return (
    <>
      {usesRoundLimit(game.winRule) && (
        <>
          <Divider />
          <Limits $gap={6}>
            <LimitFields
              winRule={game.winRule}
              texts={limitTexts}
              errors={errors}
              onChange={(texts) => onChange({ limitTexts: { ...limitTexts, ...texts } })}
            />
            {offersPreviousLimits ? (
              <Row>
                <Chip
                  label={translate('matches.new.previousLimits', {
                    rules: summarizeRules(previousRules),
                  })}
                  leading={<Icon name="history" size={20} />}
                  onPress={() => onChange({ limitTexts: getLimitTexts(previousRules) })}
                />
              </Row>
            ) : (
              <AppText variant="small" color="textSecondary">
                {translate('matches.new.limitsHint')}
              </AppText>
            )}
          </Limits>
        </>
      )}
      {hasOwnSheet(game) && (
        <>
          <Divider />
          <SwitchRow
            title={translate('matches.new.plainSheet')}
            subtitle={translate('matches.new.plainSheetHint')}
            value={isPlainSheet}
            onChange={(value) => onChange({ isPlainSheet: value })}
          />
        </>
      )}
    </>
  );
}
