export type RosterRoutes = {
  History:
    { gameId?: string; playerId?: string; teamId?: string; championshipId?: string } | undefined;
  Archive: { collection: 'players' | 'teams' | 'games' };
};
