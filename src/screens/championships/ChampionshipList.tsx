export function ChampionshipList(): null {
  return null;
}
