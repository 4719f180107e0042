import { copyTemplate, getTemplate, type TemplateKey } from '../../src/domain/games/templates';
import { createMatch, type MatchSetup } from '../../src/domain/match/create';
import { abandonMatch, finishMatch } from '../../src/domain/match/edits';
import { addRound } from '../../src/domain/match/roundEdits';
import type { EditContext } from '../../src/domain/records/base';
import {
  createChampionship,
  DEFAULT_SCORING,
  type Championship,
} from '../../src/domain/records/championship';
import {
  createGame,
  DEFAULT_RULES,
  type Game,
  type GameFields,
  type GameRules,
} from '../../src/domain/records/game';
import type { Match } from '../../src/domain/records/match';
import { createPlayer, type Player } from '../../src/domain/records/player';
import { createTeam, type Team } from '../../src/domain/records/team';
import { getLeastUsedColor } from '../../src/domain/roster/colors';
import { createSeededRandom, type SeededRandom } from './random';

const ROUND_DURATION_MS = 5 * 60_000;

export interface MatchOptions extends Pick<
  MatchSetup,
  'competitors' | 'startedAt' | 'championshipId' | 'fixtureId'
> {
  game: GameRules & { id: string };
  rounds?: readonly (number | null)[][];
  status?: Match['status'];
  winnerSeats?: number[];
  notes?: string;
}

export interface ChampionshipOptions extends Partial<
  Pick<Championship, 'name' | 'format' | 'createdAt'>
> {
  game: Game;
  /** In seed order. */
  entrants: readonly (Player | Team)[];
  scoring?: Partial<Championship['scoring']>;
}

/** Builds an account's records through the domain code, for sample data, tests and benchmarks. */
export class RecordBuilder {
  readonly records = {
    players: [] as Player[],
    teams: [] as Team[],
    games: [] as Game[],
    championships: [] as Championship[],
    matches: [] as Match[],
  };
  readonly context: EditContext;
  readonly random: SeededRandom;

  constructor({ ownerId = 'owner', now = Date.now(), seed = 1 } = {}) {
    this.random = createSeededRandom(seed);
    this.context = { ownerId, now, createId: this.random.createId };
  }

  addPlayer(name: string): Player {
    const color = getLeastUsedColor(this.records.players.map((player) => player.color));
    const player = createPlayer({ name, color }, this.context);
    this.records.players.push(player);
    return player;
  }

  addPlayers<const Names extends readonly string[]>(
    ...names: Names
  ): { [Index in keyof Names]: Player } {
    return names.map((name) => this.addPlayer(name)) as { [Index in keyof Names]: Player };
  }

  addTeam(
    members: readonly Player[],
    name = members.map((member) => member.name).join(' & '),
  ): Team {
    const team = createTeam({ name, memberIds: members.map(({ id }) => id) }, this.context);
    this.records.teams.push(team);
    return team;
  }

  /** Takes a template's key, or the fields of a custom game. */
  addGame(source: TemplateKey | (Partial<GameFields> & { name: string })): Game {
    const game =
      typeof source === 'string'
        ? copyTemplate(getTemplate(source), undefined, this.context)
        : createGame(
            { ...DEFAULT_RULES, kind: 'custom', teamsAllowed: true, targetScore: 100, ...source },
            this.context,
          );
    this.records.games.push(game);
    return game;
  }

  /** A single round robin unless `format` says otherwise. */
  addChampionship({
    game,
    entrants,
    name = 'Family Cup',
    format = { kind: 'round_robin', isDouble: false },
    scoring,
    createdAt = this.context.now,
  }: ChampionshipOptions): Championship {
    const championship = createChampionship(
      {
        name,
        format,
        gameId: game.id,
        ruleSnapshot: game,
        mode: entrants.some((entrant) => 'memberIds' in entrant) ? 'teams' : 'individual',
        entrantIds: entrants.map(({ id }) => id),
        scoring: { ...DEFAULT_SCORING, ...scoring },
      },
      { ...this.context, now: createdAt },
    );
    this.records.championships.push(championship);
    return championship;
  }

  /** The match is finished unless `status` says otherwise, and ends at `context.now` by default. */
  addMatch({
    game,
    rounds = [],
    status = 'finished',
    winnerSeats,
    notes = '',
    ...setup
  }: MatchOptions): Match {
    let now = setup.startedAt ?? this.context.now - rounds.length * ROUND_DURATION_MS;
    let match = {
      ...createMatch({ ...setup, gameId: game.id, rules: game }, { ...this.context, now }),
      notes,
    };
    for (const points of rounds) {
      now += ROUND_DURATION_MS;
      match = addRound(match, points, { ...this.context, now });
    }
    if (status === 'finished') match = finishMatch(match, { winnerSeats }, now);
    if (status === 'abandoned') match = abandonMatch(match, now);
    this.records.matches.push(match);
    return match;
  }
}
