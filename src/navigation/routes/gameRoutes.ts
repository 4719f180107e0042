export type GameRoutes = {
  /** `gameId` edits a game or template, and `duplicateOfId` starts a new game from one. */
  GameEditor: { gameId?: string; duplicateOfId?: string } | undefined;
};
