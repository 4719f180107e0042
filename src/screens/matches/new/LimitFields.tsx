import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../../../components/layout';
import { TextField } from '../../../components/TextField';
import {
  LIMIT_MAXIMUMS,
  type LimitErrors,
  type LimitName,
  type LimitTexts,
} from '../../../domain/match/limitOverrides';
import type { WinRule } from '../../../domain/records/game';
import { usesRoundLimit, usesTargetScore } from '../../../domain/scoring';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

const Fields = styled.View`
  flex-direction: row;
  gap: 12px;
`;

interface LimitFieldsProps {
  winRule: WinRule;
  texts: LimitTexts;
  errors: LimitErrors;
  /** Receives only the edited field. */
  onChange: (texts: Partial<LimitTexts>) => void;
}

export function LimitFields({ winRule, texts, errors, onChange }: LimitFieldsProps): ReactElement {
  function describeError(name: LimitName): string | undefined {
    const error = errors[name];
    if (error !== 'outOfRange') return error && translate(`matches.new.${error}`);
    return translate('validation.wholeNumberRange', {
      minimum: 1,
      maximum: formatNumber(LIMIT_MAXIMUMS[name]),
    });
  }

  function renderField(name: LimitName): ReactElement {
    return (
      <Fill>
        <TextField
          label={translate(`matches.new.${name}`)}
          placeholder={translate('matches.new.noLimit')}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          value={texts[name]}
          error={describeError(name)}
          onChangeText={(text) => onChange({ [name]: text })}
        />
      </Fill>
    );
  }

  return (
    <Fields>
      {usesTargetScore(winRule) && renderField('targetScore')}
      {usesRoundLimit(winRule) && renderField('roundLimit')}
    </Fields>
  );
}
