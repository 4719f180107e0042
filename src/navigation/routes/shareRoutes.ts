import type { RankingRow } from '../../domain/statistics/rankings';

export type ShareRoutes = {
  Share:
    | { kind: 'match'; matchId: string }
    | { kind: 'championship'; championshipId: string }
    | { kind: 'year'; year: number }
    /** The rankings as the Stats tab shows them, with its filters in words. */
    | { kind: 'rankings'; rows: RankingRow[]; gameId: string | null; filters: string };
};
