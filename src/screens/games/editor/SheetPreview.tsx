import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { GameCoverGround } from '../../../components/covers/GameCover';
import type { CoveredGame } from '../../../components/covers/getCover';
import { Fill, Row, WrappingRow } from '../../../components/layout';
import { findSheetErrors, parseSheetForm, type SheetForm } from '../../../domain/games/sheetForm';
import type { ScoreSheet, SheetOfKind } from '../../../domain/games/templateSheets';
import { formatNumber, formatSignedNumber } from '../../../formatters/format';
import { getLabelText } from '../../../formatters/gameText';
import { translate } from '../../../translations/translate';
import { listPreviewRows } from './previewRows';

const GROUND_STYLE = { gap: 8, padding: 12, borderRadius: 16 };
const SIDE_KEYS = ['us', 'them'];
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.4 } as const;

const Paper = styled.View`
  gap: 5px;
  padding: 10px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Panel = styled(Paper)`
  flex: 1;
`;

const Cell = styled.View<{ $isFilled?: boolean }>`
  width: 28%;
  min-height: 22px;
  justify-content: center;
  border-radius: 6px;
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.surfaceMuted : 'transparent')};
`;

const Step = styled.View`
  flex-grow: 1;
  padding: 5px 2px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

function CounterPreview({ sheet }: { sheet: SheetOfKind<'counter'> }): ReactElement {
  return (
    <Row>
      {SIDE_KEYS.map((key) => (
        <Panel key={key}>
          <AppText {...TEXT_PROPS} weight="semibold">
            {getLabelText({ key })}
          </AppText>
          <AppText {...TEXT_PROPS} variant="display" align="center">
            {formatNumber(sheet.startingScore)}
          </AppText>
          <WrappingRow $gap={3}>
            {sheet.steps.map((step) => (
              <Step key={step}>
                <AppText {...TEXT_PROPS} weight="bold" color="accent" align="center">
                  {formatSignedNumber(step)}
                </AppText>
              </Step>
            ))}
          </WrappingRow>
        </Panel>
      ))}
    </Row>
  );
}

function TablePreview({ sheet }: { sheet: ScoreSheet }): ReactElement {
  return (
    <Paper>
      <Row $gap={6}>
        <Fill />
        {SIDE_KEYS.map((key) => (
          <Cell key={key}>
            <AppText {...TEXT_PROPS} weight="semibold" align="center">
              {getLabelText({ key })}
            </AppText>
          </Cell>
        ))}
      </Row>
      {listPreviewRows(sheet).map(({ label, cell }, index) => (
        <Row key={index} $gap={6}>
          <Fill>
            <AppText {...TEXT_PROPS} numberOfLines={2}>
              {label}
            </AppText>
          </Fill>
          {SIDE_KEYS.map((key) => (
            <Cell key={key} $isFilled>
              <AppText {...TEXT_PROPS} color="textMuted" align="center">
                {cell}
              </AppText>
            </Cell>
          ))}
        </Row>
      ))}
    </Paper>
  );
}

/** A small, empty version of the sheet for two sides, on the game's cover. */
export function SheetPreview({
  game,
  sheetForm,
}: {
  game: CoveredGame;
  sheetForm: SheetForm;
}): ReactElement {
  const sheet = parseSheetForm(sheetForm);
  // A row that has no name yet is previewed by its number.
  const isValid = Object.keys(findSheetErrors(sheet)).every((path) => path.endsWith('.text'));
  return (
    <GameCoverGround game={game} style={GROUND_STYLE}>
      <AppText role="heading" variant="label" color="onColor">
        {translate('games.editor.preview.title')}
      </AppText>
      {!isValid && (
        <AppText color="onColorSecondary">{translate('games.editor.preview.invalid')}</AppText>
      )}
      {isValid &&
        (sheet.kind === 'counter' ? (
          <CounterPreview sheet={sheet} />
        ) : (
          <TablePreview sheet={sheet} />
        ))}
    </GameCoverGround>
  );
}
