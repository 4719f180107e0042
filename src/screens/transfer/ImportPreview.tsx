import type { ReactElement } from 'react';
import { AvatarStack } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { PlannedPlayer } from '../../domain/import/importPlan';
import { areDatesKnown, type ImportAnswers } from '../../domain/import/types';
import { sortByName } from '../../domain/names';
import { joinDetails } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { ColumnList } from './ColumnList';
import { ImportCounts } from './ImportCounts';
import { ImportedMatchRow } from './ImportedMatchRow';
import { SOURCE_ICONS } from './ImportIntroduction';
import { ImportQuestionList } from './ImportQuestionList';
import { describeAdjustment } from './importText';
import { SkippedRowList } from './SkippedRowList';
import { TruncatedList } from './TruncatedList';
import type { Preview, PreviewChanges } from './useImportFlow';

function SummaryCard({ preview: { file, plan } }: { preview: Preview }): ReactElement {
  const { format: source, matches, skippedRows } = file;
  const isGameKnown = plan.matches.length === plan.addedCount;
  return (
    <ListCard>
      <ListRow
        title={translate(`transfer.start.sources.${source}.title`)}
        subtitle={joinDetails(
          translate('transfer.preview.found', { count: matches.length }),
          skippedRows.length > 0 &&
            translate('transfer.preview.skippedCount', { count: skippedRows.length }),
        )}
        leading={<IconTile name={SOURCE_ICONS[source]} />}
      />
      {plan.addedCount > 0 && (
        <ImportCounts
          counts={[
            {
              label: translate('transfer.counts.matches', { count: plan.addedCount }),
              count: plan.addedCount,
            },
            {
              label: translate('transfer.counts.players', { count: plan.players.length }),
              count: plan.players.length,
            },
            {
              label: translate('transfer.counts.games', {
                count: isGameKnown ? plan.gameCount : 0,
              }),
              count: isGameKnown ? plan.gameCount : null,
            },
          ]}
        />
      )}
    </ListCard>
  );
}

function renderPlayer({ name, player, isNew }: PlannedPlayer): ReactElement {
  return (
    <ListRow
      title={isNew ? player.name : name}
      subtitle={isNew ? undefined : translate('transfer.preview.joins', { name: player.name })}
      leading={<AvatarStack members={[player]} />}
      trailing={
        isNew ? (
          <Badge label={translate('transfer.preview.new')} />
        ) : (
          <Icon name="link-variant" color="successText" />
        )
      }
    />
  );
}

interface ImportPreviewProps {
  preview: Preview;
  onChange: (changes: PreviewChanges) => void;
}

export function ImportPreview({ preview, onChange }: ImportPreviewProps): ReactElement {
  const { file, plan, answers, restoresDeleted } = preview;
  const addsMatches = plan.addedCount > 0;
  const { questions, columns } = file;
  const isDateKnown = areDatesKnown(questions);
  const updateAnswers = (changes: ImportAnswers): void =>
    onChange({ answers: { ...answers, ...changes } });
  const joinedPlayersFirst = sortByName(plan.players).sort(
    (first, second) => Number(first.isNew) - Number(second.isNew),
  );
  return (
    <ScrollContent>
      <SummaryCard preview={preview} />
      {file.matches.length === 0 && (
        <Notice tone="warning" message={translate('transfer.preview.nothingReadable')} />
      )}
      {plan.existingCount > 0 && (
        <Notice
          tone="success"
          message={translate('transfer.preview.existing', { count: plan.existingCount })}
        />
      )}
      {plan.deletedCount > 0 && (
        <ListCard>
          <SwitchRow
            title={translate('transfer.preview.restore', { count: plan.deletedCount })}
            subtitle={translate('transfer.preview.restoreHint', { count: plan.deletedCount })}
            value={restoresDeleted}
            onChange={(value) => onChange({ restoresDeleted: value })}
          />
        </ListCard>
      )}
      <ImportQuestionList
        // These only matter for matches that will be added.
        questions={
          addsMatches
            ? questions
            : { ...questions, game: null, winDirections: [], date: null, year: null }
        }
        columns={columns}
        answers={answers}
        onChange={updateAnswers}
      />
      <TruncatedList
        title={translate('transfer.preview.matches')}
        items={plan.addedMatches}
        visibleCount={3}
        renderItem={(match) => <ImportedMatchRow match={match} isDateKnown={isDateKnown} />}
      />
      {columns.length > 0 && (
        <Section title={translate('transfer.columns.title')}>
          <ColumnList
            columns={columns}
            chosenRoles={answers.roleByColumnIndex ?? {}}
            onChange={(roleByColumnIndex) => updateAnswers({ roleByColumnIndex })}
          />
        </Section>
      )}
      <SkippedRowList file={file} />
      <TruncatedList
        title={translate('transfer.preview.adjusted')}
        items={addsMatches ? file.adjustments : []}
        renderItem={(adjustment) => (
          <ListRow {...describeAdjustment(adjustment)} leading={<Icon name="pencil-outline" />} />
        )}
      />
      <TruncatedList
        title={translate('transfer.preview.players')}
        items={joinedPlayersFirst}
        visibleCount={6}
        renderItem={renderPlayer}
      />
    </ScrollContent>
  );
}
