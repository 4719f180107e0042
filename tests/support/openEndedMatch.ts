/** Adds a running match of the game "Marathon", which no number of `rounds` ends. */
export function addOpenEndedMatch(builder, competitors, rounds) {
  const game = builder.addGame({
    name: 'Marathon',
    winRule: 'highest_open_ended',
    targetScore: null,
    allowNegative: true,
  });
  return builder.addMatch({ game, competitors, rounds, status: 'active' });
}
