import type { ReactElement } from 'react';
import type { Fixture } from '../../domain/championship/fixtures';
import type { ChampionshipView } from '../../domain/championship/progress';

export interface FixtureActions {
  /** Starts or resumes the fixture's match. */
  playFixture: (fixture: Fixture) => void;
  /** Opens the result of a played fixture, or the menu of an unplayed one. */
  openFixture: (fixture: Fixture) => void;
}

/** The props of each segment of the championship screen. */
export interface PanelProps {
  view: ChampionshipView;
  /** The champion and any conflicts, which scroll with the panel. */
  header: ReactElement | null;
  actions: FixtureActions;
}
