import type { GameKind } from '../../domain/records/game';

export type GameRoutes = {
  GameEditor:
    | {
        /** Edits a game or a template. */
        gameId?: string;
        /** Starts a new game from another. */
        duplicateOfId?: string;
        /** Prefills a new game. A caller that sets `id` can find the game once it is saved. */
        newGame?: { id?: string; name: string; kind?: GameKind };
      }
    | undefined;
};
