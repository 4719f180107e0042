// Editing and merging by part. A node is a record, or an item of one of its LIST_FIELDS.
import isEqual from 'fast-deep-equal';
import { omitUndefined } from '../omitUndefined';
import { getNextTimestamp, type BaseRecord, type Versioned } from './base';
import {
  getEntryPartName,
  getFieldPartName,
  LIST_FIELDS,
  MAP_FIELDS,
  UNVERSIONED_FIELDS,
} from './partNames';

type Fields = Record<string, unknown>;
type Node = Versioned & { id: string; createdAt?: number };

function listKeys(first: object = {}, second: object = {}): string[] {
  return Object.keys({ ...first, ...second });
}

function indexById(nodes: readonly Node[] = []): Map<string, Node> {
  return new Map(nodes.map((node) => [node.id, node]));
}

/** 0 for a part that has not been edited. */
export function getPartTimestamp(node: Versioned, partName: string): number {
  return node.editedAt?.[partName] ?? 0;
}

/** Makes the parts outrank their previous versions, whether or not their values differ. */
export function stampParts<T extends Versioned>(node: T, partNames: string[], now: number): T {
  if (partNames.length === 0) return node;
  const editedAt = { ...node.editedAt };
  for (const name of partNames)
    editedAt[name] = getNextTimestamp(getPartTimestamp(node, name), now);
  return { ...node, editedAt };
}

function listChangedParts(field: string, previousValue: unknown, nextValue: unknown): string[] {
  if (!MAP_FIELDS.has(field))
    return isEqual(previousValue, nextValue) ? [] : [getFieldPartName(field)];
  const previousMap = (previousValue ?? {}) as Fields;
  const nextMap = (nextValue ?? {}) as Fields;
  return listKeys(previousMap, nextMap)
    .filter((key) => !isEqual(previousMap[key], nextMap[key]))
    .map((key) => getEntryPartName(field, key));
}

/** Returns `previous` itself if no item changed. */
function stampList(previous: Node[] | undefined, next: Node[], now: number): Node[] {
  const previousById = indexById(previous);
  const nodes = next.map((node) => {
    const previousNode = previousById.get(node.id);
    return previousNode ? stampNode(previousNode, node, now) : node;
  });
  return previous && nodes.every((node) => node === previousById.get(node.id)) ? previous : nodes;
}

/** Returns `previous` itself if no part of `next` differs from it. */
function stampNode<T extends Node>(previous: T, next: T, now: number): T {
  if (previous === next) return previous;
  const { editedAt, baseUpdatedAt } = previous;
  const fields: Fields = { ...next, editedAt, baseUpdatedAt };
  const partNames: string[] = [];
  let hasChangedList = false;

  for (const field of listKeys(previous, next)) {
    const previousValue = (previous as Fields)[field];
    if (previousValue === fields[field] || UNVERSIONED_FIELDS.has(field)) continue;
    if (LIST_FIELDS.has(field)) {
      fields[field] = stampList(previousValue as Node[] | undefined, fields[field] as Node[], now);
      hasChangedList ||= fields[field] !== previousValue;
    } else {
      partNames.push(...listChangedParts(field, previousValue, fields[field]));
    }
  }
  if (partNames.length === 0 && !hasChangedList) return previous;
  return stampParts(omitUndefined(fields) as T, partNames, now);
}

/**
 * Gives `record` the content of `next`, and a timestamp on each part that differs. Returns `record`
 * itself if none does. `next` must hold every list item of `record`.
 */
export function replaceRecord<T extends BaseRecord>(record: T, next: T, now: number): T {
  const stamped = stampNode(record, next, now);
  if (stamped === record) return record;
  return { ...stamped, updatedAt: getNextTimestamp(record.updatedAt, now) };
}

/** `undefined` in `changes` removes an optional field. Use `editMatch` for a match. */
export function editRecord<T extends BaseRecord>(
  record: T,
  changes: NoInfer<Partial<T>>,
  now: number,
): T {
  return replaceRecord(record, { ...record, ...changes }, now);
}

/** Like `stampParts`, as an edit of the record. */
export function touchRecord<T extends BaseRecord>(record: T, partName: string, now: number): T {
  const updatedAt = getNextTimestamp(record.updatedAt, now);
  return { ...stampParts(record, [partName], now), updatedAt };
}

function mergeLists(local: Node[] | undefined, remote: Node[] | undefined): Node[] {
  const nodesById = indexById(remote);
  for (const localNode of local ?? []) {
    const remoteNode = nodesById.get(localNode.id);
    nodesById.set(localNode.id, remoteNode ? mergeNodes(localNode, remoteNode) : localNode);
  }
  return [...nodesById.values()];
}

function mergeTimestamps(local: Node, remote: Node): Omit<Node, 'id'> {
  const partNames = listKeys(local.editedAt, remote.editedAt);
  const editedAt = Object.fromEntries(
    partNames.map((name) => [
      name,
      Math.max(getPartTimestamp(local, name), getPartTimestamp(remote, name)),
    ]),
  );
  const baseUpdatedAt = Math.max(local.baseUpdatedAt ?? 0, remote.baseUpdatedAt ?? 0);
  return {
    editedAt: partNames.length > 0 ? editedAt : undefined,
    baseUpdatedAt: baseUpdatedAt > 0 ? baseUpdatedAt : undefined,
    // Two devices can create the same round or record, each at its own time.
    createdAt: remote.createdAt && Math.min(local.createdAt ?? Infinity, remote.createdAt),
  };
}

function mergeNodes<T extends Node>(local: T, remote: T): T {
  // An edit of the part outranks `baseUpdatedAt`, which may stem from an edit of any other part.
  function isLocalLater(partName: string): boolean {
    const localTimestamp = getPartTimestamp(local, partName);
    const remoteTimestamp = getPartTimestamp(remote, partName);
    if (localTimestamp !== remoteTimestamp) return localTimestamp > remoteTimestamp;
    return (local.baseUpdatedAt ?? 0) > (remote.baseUpdatedAt ?? 0);
  }

  function mergeMaps(field: string, localMap: Fields = {}, remoteMap: Fields = {}): Fields {
    const entries = listKeys(remoteMap, localMap).map((key): [string, unknown] => [
      key,
      (isLocalLater(getEntryPartName(field, key)) ? localMap : remoteMap)[key],
    ]);
    return omitUndefined(Object.fromEntries(entries));
  }

  const fields: Fields = {};
  for (const field of listKeys(remote, local)) {
    const localValue = (local as Fields)[field];
    const remoteValue = (remote as Fields)[field];
    if (LIST_FIELDS.has(field))
      fields[field] = mergeLists(localValue as Node[], remoteValue as Node[]);
    else if (MAP_FIELDS.has(field))
      fields[field] = mergeMaps(field, localValue as Fields, remoteValue as Fields);
    else fields[field] = isLocalLater(getFieldPartName(field)) ? localValue : remoteValue;
  }
  return omitUndefined({ ...fields, ...mergeTimestamps(local, remote) }) as T;
}

/** Takes each part from the version that edited it last, and from `remote` on a tie. */
export function mergeParts<T extends BaseRecord>(local: T, remote: T): T {
  return { ...mergeNodes(local, remote), updatedAt: Math.max(local.updatedAt, remote.updatedAt) };
}
