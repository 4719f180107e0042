export type ChampionshipRoutes = {
  NewChampionship: undefined;
  Championship: { championshipId: string };
  Champion: { championshipId: string };
};
