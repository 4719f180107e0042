export type MatchRoutes = {
  NewMatch: { rematchOfId?: string; gameId?: string } | undefined;
  LiveMatch: { matchId: string };
  MatchDetail: { matchId: string };
};
