// Matchings in a general graph. `mates[vertex]` is the vertex's partner, or UNMATCHED.

import type { Task } from '../task';

export const UNMATCHED = -1;

type EdgeFunction<Result> = (first: number, second: number) => Result;

function getValueAt(values: readonly number[], index: number): number {
  return values[index] ?? UNMATCHED;
}

export function setMates(mates: number[], [first, second]: [number, number]): void {
  mates[first] = second;
  mates[second] = first;
}

/** Edmonds' blossom search: matches `root` along an augmenting path, if there is one. */
function augmentFrom(root: number, mates: number[], hasEdge: EdgeFunction<boolean>): void {
  const parents = mates.map(() => UNMATCHED);
  let bases = [...mates.keys()];
  // A Set visits the items that are added while it is iterated, so it is the queue too.
  const outerVertices = new Set([root]);

  function listBasesToRoot(vertex: number): number[] {
    const base = getValueAt(bases, vertex);
    return base === root
      ? [root]
      : [base, ...listBasesToRoot(getValueAt(parents, getValueAt(mates, base)))];
  }

  /** Links the path from `start` to `base` backwards, and returns the bases on it. */
  function linkBlossomPath(start: number, neighbor: number, base: number): number[] {
    const pathBases: number[] = [];
    let vertex = start;
    let parent = neighbor;
    while (bases[vertex] !== base) {
      parents[vertex] = parent;
      parent = getValueAt(mates, vertex);
      pathBases.push(getValueAt(bases, vertex), getValueAt(bases, parent));
      vertex = getValueAt(parents, parent);
    }
    return pathBases;
  }

  function contractBlossom(first: number, second: number): void {
    const firstBases = listBasesToRoot(first);
    const base = listBasesToRoot(second).find((other) => firstBases.includes(other)) ?? root;
    const blossomBases = [
      ...linkBlossomPath(first, second, base),
      ...linkBlossomPath(second, first, base),
    ];
    bases = bases.map((other) => (blossomBases.includes(other) ? base : other));
    for (const vertex of mates.keys()) if (bases[vertex] === base) outerVertices.add(vertex);
  }

  function flipPath(end: number): void {
    let vertex = end;
    while (vertex !== UNMATCHED) {
      const parent = getValueAt(parents, vertex);
      const nextVertex = getValueAt(mates, parent);
      setMates(mates, [vertex, parent]);
      vertex = nextVertex;
    }
  }

  for (const vertex of outerVertices) {
    for (const [neighbor, neighborMate] of mates.entries()) {
      if (bases[vertex] === bases[neighbor] || neighborMate === vertex) continue;
      if (!hasEdge(vertex, neighbor)) continue;
      if (outerVertices.has(neighbor)) {
        contractBlossom(vertex, neighbor);
      } else if (parents[neighbor] === UNMATCHED) {
        parents[neighbor] = vertex;
        if (neighborMate === UNMATCHED) {
          flipPath(neighbor);
          return;
        }
        outerVertices.add(neighborMate);
      }
    }
  }
}

/** Extends `mates` to a matching of maximum size. */
export function* maximizeMatching(mates: number[], hasEdge: EdgeFunction<boolean>): Task<void> {
  for (const vertex of mates.keys()) {
    yield vertex / mates.length;
    if (mates[vertex] === UNMATCHED) augmentFrom(vertex, mates, hasEdge);
  }
}

/** Returns the new pairs of an exchange of partners that splits `start`'s pair and costs less. */
function findCheaperPairs(
  start: number,
  mates: readonly number[],
  getCost: EdgeFunction<number>,
): [number, number][] | null {
  const bestGains = mates.map(() => 0);
  const usedVertices = new Set([start, getValueAt(mates, start)]);

  // `vertex` has lost its partner, and `gain` is the cost saved so far.
  function extendPath(vertex: number, gain: number): [number, number][] | null {
    if (gain > getCost(vertex, start)) return [[vertex, start]];
    for (const [other, otherMate] of mates.entries()) {
      const remainingGain = gain - getCost(vertex, other);
      if (usedVertices.has(other) || remainingGain <= getValueAt(bestGains, other)) continue;
      bestGains[other] = remainingGain;
      usedVertices.add(other).add(otherMate);
      const pairs = extendPath(otherMate, remainingGain + getCost(other, otherMate));
      if (pairs) return [[vertex, other], ...pairs];
      usedVertices.delete(other);
      usedVertices.delete(otherMate);
    }
    return null;
  }

  return extendPath(getValueAt(mates, start), getCost(start, getValueAt(mates, start)));
}

/** Lowers the total cost of the perfect matching `mates` until no exchange is found. */
export function* reduceMatchingCost(mates: number[], getCost: EdgeFunction<number>): Task<void> {
  let start = 0;
  while (start < mates.length) {
    yield start / mates.length;
    const pairs = findCheaperPairs(start, mates, getCost);
    for (const pair of pairs ?? []) setMates(mates, pair);
    // An exchange can make another one possible for a vertex that was already checked.
    start = pairs ? 0 : start + 1;
  }
}
