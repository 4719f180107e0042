export type RosterRoutes = {
  History:
    { gameId?: string; playerId?: string; teamId?: string; championshipId?: string } | undefined;
  /** `competitorId` is a player's or a team's id. */
  Competitor: { competitorId: string };
  Archive: { collection: 'players' | 'teams' | 'games' };
};
