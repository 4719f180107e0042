export type MatchRoutes = {
  NewMatch: { rematchOfId?: string; gameId?: string } | undefined;
  LiveMatch: { matchId: string };
  EditMatch: { matchId: string };
  MatchDetail: { matchId: string };
};
