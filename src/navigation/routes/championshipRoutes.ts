export type ChampionshipRoutes = {
  NewChampionship: undefined;
  Championship: { championshipId: string };
  Entrants: { championshipId: string };
  Champion: { championshipId: string };
  BigScreen: { championshipId: string } | { matchId: string };
};
