import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import type { CoveredGame } from '../../../components/covers/getCover';
import type { IconName } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { hasLimits } from '../../../domain/games/gameForm';
import type { ScoreSheet } from '../../../domain/games/templateSheets';
import { usesTargetScore } from '../../../domain/scoring';
import { translate } from '../../../translations/translate';
import { CategoryFields } from './CategoryFields';
import {
  FieldRow,
  RadioField,
  SettingField,
  SignedField,
  SwitchField,
  type FormSectionProps,
} from './formFields';
import { SheetPreview } from './SheetPreview';
import { TileField } from './TileField';

const TURN_ENDINGS = ['immediate', 'completeRound', 'lastTurnEach'] as const;
const BID_FORMULAS = ['exactOrPenalty', 'tricksAndBonus', 'exactWithZeroBid', 'contract'] as const;
const HAND_SEQUENCES = ['fixed', 'rising', 'downAndUp'] as const;

function TurnsFields({ control, form }: FormSectionProps): ReactElement {
  return (
    <ListCard>
      {hasLimits(form) && usesTargetScore(form.winRule) && (
        <RadioField
          control={control}
          name="sheet.ending"
          title={translate('games.editor.ending')}
          options={TURN_ENDINGS.map((value) => ({
            value,
            label: translate(`games.editor.endings.${value}`),
          }))}
        />
      )}
      <FieldRow>
        <SettingField
          control={control}
          name="sheet.openingMinimum"
          label="openingMinimum"
          hint="openingMinimum"
        />
      </FieldRow>
      <SwitchField
        control={control}
        name="sheet.hasClosingAdjustment"
        label="hasClosingAdjustment"
      />
    </ListCard>
  );
}

function CounterFields({ control }: FormSectionProps): ReactElement {
  return (
    <ListCard>
      <FieldRow>
        <SignedField control={control} name="sheet.steps" label="steps" hint="steps" />
        <SignedField control={control} name="sheet.startingScore" label="startingScore" />
      </FieldRow>
    </ListCard>
  );
}

function BidsFields({ control, form: { sheet } }: FormSectionProps): ReactElement {
  return (
    <>
      <ListCard>
        <RadioField
          control={control}
          name="sheet.formula.kind"
          title={translate('games.editor.formula')}
          options={BID_FORMULAS.map((value) => ({
            value,
            label: translate(`games.editor.formulas.${value}`),
            hint: translate(`games.editor.formulaHints.${value}`),
          }))}
        />
        {sheet.formula.kind === 'contract' && (
          <FieldRow>
            <SettingField control={control} name="sheet.formula.nilValue" label="nilValue" />
            <SettingField control={control} name="sheet.formula.bagPenalty" label="bagPenalty" />
          </FieldRow>
        )}
      </ListCard>
      <ListCard>
        <RadioField
          control={control}
          name="sheet.hands.sequence"
          title={translate('games.editor.sequence')}
          options={HAND_SEQUENCES.map((value) => ({
            value,
            label: translate(`games.editor.sequences.${value}`),
          }))}
        />
        <FieldRow>
          <SettingField control={control} name="sheet.hands.maxHandSize" label="maxHandSize" />
          <SettingField
            control={control}
            name="sheet.hands.deckSize"
            label="deckSize"
            hint="deckSize"
          />
        </FieldRow>
        {sheet.hands.sequence !== 'fixed' && (
          <FieldRow>
            <SettingField control={control} name="roundLimit" label="handLimit" hint="handLimit" />
          </FieldRow>
        )}
      </ListCard>
    </>
  );
}

// The settings of `rounds` are under "More rules", because it is the sheet of every simple game.
const SHEETS: Record<
  ScoreSheet['kind'],
  { icon: IconName; Fields?: (props: FormSectionProps) => ReactElement }
> = {
  rounds: { icon: 'table' },
  turns: { icon: 'rotate-right', Fields: TurnsFields },
  counter: { icon: 'plus-minus-variant', Fields: CounterFields },
  bids: { icon: 'cards-outline', Fields: BidsFields },
  categories: { icon: 'format-list-checks', Fields: CategoryFields },
};
const SHEET_KINDS = Object.keys(SHEETS) as ScoreSheet['kind'][];

/** The kind of score sheet, its preview and its settings. */
export function SheetFields({
  control,
  form,
  game,
}: FormSectionProps & { game: CoveredGame }): ReactElement {
  const { Fields } = SHEETS[form.sheet.kind];
  return (
    <Section title={translate('games.editor.sheet')}>
      <TileField
        control={control}
        name="sheet.kind"
        options={SHEET_KINDS.map((kind) => ({
          value: kind,
          label: translate(`games.editor.sheets.${kind}`),
          icon: SHEETS[kind].icon,
        }))}
      />
      <AppText variant="small" color="textSecondary">
        {translate(`games.editor.sheetHints.${form.sheet.kind}`)}
      </AppText>
      {Fields && <Fields control={control} form={form} />}
      <SheetPreview game={game} sheetForm={form.sheet} />
    </Section>
  );
}
