import { type ReactElement } from 'react';
import type { FixtureConflict } from '../../domain/championship/conflicts';
import { getKnownEntrantIds, isPlayable, type Fixture } from '../../domain/championship/fixtures';
import type { ChampionshipView } from '../../domain/championship/progress';
import { ChampionshipMenu } from './ChampionshipMenu';
import { ConflictSheet } from './fixtures/ConflictSheet';
import { FixtureMenu } from './fixtures/FixtureMenu';
import { ResultSheet } from './fixtures/ResultSheet';
import { SeriesMatchSheet } from './series/SeriesMatchSheet';
import { EditChampionshipSheet } from './setup/EditChampionshipSheet';
import { QualifiersSheet } from './standings/QualifiersSheet';

export type OpenSheet =
  | { kind: 'menu' | 'edit' | 'qualifiers' | 'seriesMatch' }
  | { kind: 'fixture'; fixtureId: string }
  | { kind: 'result'; entrantIds: string[]; fixture?: Fixture }
  | { kind: 'conflict'; conflict: FixtureConflict };

interface ChampionshipSheetProps {
  sheet: OpenSheet;
  view: ChampionshipView;
  /** Receives the sheet to open next, or `null` to close this one. */
  onChange: (sheet: OpenSheet | null) => void;
  onExport: () => void;
  onPlayFixture: (fixture: Fixture) => void;
  onQualifiersConfirmed: () => void;
}

/** Renders `sheet`, or nothing once a sync has decided its fixture or reopened its groups. */
export function ChampionshipSheet({
  sheet,
  view,
  onChange,
  onExport,
  onPlayFixture,
  onQualifiersConfirmed,
}: ChampionshipSheetProps): ReactElement | null {
  const { championship, progress, roster } = view;
  const closeSheet = (): void => onChange(null);

  switch (sheet.kind) {
    case 'menu':
      return (
        <ChampionshipMenu
          view={view}
          onEdit={() => onChange({ kind: 'edit' })}
          onExport={onExport}
          onChangeQualifiers={() => onChange({ kind: 'qualifiers' })}
          onClose={closeSheet}
        />
      );
    case 'edit':
      return <EditChampionshipSheet view={view} onClose={closeSheet} />;
    case 'fixture': {
      const fixture = progress.fixtures.find(({ id }) => id === sheet.fixtureId);
      if (!fixture || !isPlayable(fixture)) return null;
      return (
        <FixtureMenu
          view={view}
          fixture={fixture}
          onPlay={() => onPlayFixture(fixture)}
          onEnterResult={() =>
            onChange({ kind: 'result', fixture, entrantIds: getKnownEntrantIds(fixture) })
          }
          onClose={closeSheet}
        />
      );
    }
    case 'seriesMatch':
      return (
        <SeriesMatchSheet
          view={view}
          onEnterResult={(entrantIds) => onChange({ kind: 'result', entrantIds })}
          onClose={closeSheet}
        />
      );
    case 'result':
      return (
        <ResultSheet
          view={view}
          entrantIds={sheet.entrantIds}
          fixture={sheet.fixture}
          onClose={closeSheet}
        />
      );
    case 'conflict':
      return <ConflictSheet conflict={sheet.conflict} roster={roster} onClose={closeSheet} />;
    case 'qualifiers': {
      const { format } = championship;
      if (format.kind !== 'groups_knockout' || !progress.league?.isComplete) return null;
      return (
        <QualifiersSheet
          view={view}
          qualifiersPerGroup={format.qualifiersPerGroup}
          onConfirmed={onQualifiersConfirmed}
          onClose={closeSheet}
        />
      );
    }
  }
}
