import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { computeIdentityHash } from '../questions/identity.js';
import type { Item } from '../questions/item.js';
import {
  computeSimilarity,
  listWords,
  normalizeText,
} from '../questions/normalize.js';
import type { StoredItem } from '../questions/queries.js';
import { reorderOptions } from '../questions/shuffle.js';

/** The share of words that an added seed has in common with a removed one that it replaces. */
const MIN_REPLACEMENT_SIMILARITY = 0.45;

export interface StoredSeed extends StoredItem {
  isRemoved: boolean;
}

export interface SeedChanges {
  /** New seeds, and stored ones whose content differs. */
  saved: StoredItem[];
  /** Stored seeds that a child would see changed, or that have returned to the files. */
  correctedIds: string[];
  removals: { id: string; replacedById: string | null }[];
}

/** Attempts refer to options by index, so a seed with other options is another version. */
function getVersionKey(item: Item): string {
  const options = item.options.map(normalizeText).sort();
  return JSON.stringify([computeIdentityHash(item), options]);
}

function alignOptions(seed: Item, stored: Item): Item {
  const options = seed.options.map(normalizeText);
  return reorderOptions(
    seed,
    stored.options.map(option => options.indexOf(normalizeText(option))),
  );
}

function listVisibleFields(item: Item) {
  return [
    [item.passage, item.stem, item.figure, item.options, item.optionFigures],
    [
      item.correctIndex,
      item.solution,
      item.solutionFigure,
      item.commonMistakes,
    ],
  ];
}

function listLabels(item: Item) {
  const mistakeOptionIndexes = item.commonMistakes.map(
    (_, index) => item.mistakeOptionIndexes?.[index] ?? null,
  );
  return [item.difficulty, item.format, item.topicId, mistakeOptionIndexes];
}

function computeSeedSimilarity(first: Item, second: Item): number {
  const listSeedWords = ({ stem, options, solution }: Item) =>
    listWords([stem, ...options, solution].join('\n'));
  return computeIdentityHash(first) === computeIdentityHash(second)
    ? 1
    : computeSimilarity(listSeedWords(first), listSeedWords(second));
}

/** Pairs removed seeds with added ones, most similar first. Returns the added seed's id by the removed one's. */
function findReplacements(removed: StoredItem[], added: StoredItem[]) {
  const pairs = removed
    .flatMap(oldSeed =>
      added.map(newSeed => ({
        oldId: oldSeed.id,
        newId: newSeed.id,
        similarity: computeSeedSimilarity(oldSeed, newSeed),
      })),
    )
    .filter(({ similarity }) => similarity >= MIN_REPLACEMENT_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  const replacements = new Map<string, string>();
  for (const { oldId, newId } of pairs) {
    if (
      !replacements.has(oldId) &&
      ![...replacements.values()].includes(newId)
    ) {
      replacements.set(oldId, newId);
    }
  }
  return replacements;
}

/** Compares a chapter's `seeds` with its `storedSeeds`, none of which has been replaced. */
export function planSeedChanges(
  chapterId: string,
  seeds: Item[],
  storedSeeds: StoredSeed[],
): SeedChanges {
  const unmatched = storedSeeds
    .toSorted((a, b) => Number(a.isRemoved) - Number(b.isRemoved))
    .map(stored => ({ stored, key: getVersionKey(stored) }));
  const added: StoredItem[] = [];
  const updated: StoredItem[] = [];
  const correctedIds: string[] = [];
  for (const seed of seeds) {
    const key = getVersionKey(seed);
    const index = unmatched.findIndex(entry => entry.key === key);
    const stored =
      index < 0 ? undefined : unmatched.splice(index, 1)[0]?.stored;
    if (!stored) {
      added.push({ ...seed, id: randomUUID(), chapterId });
      continue;
    }
    const aligned = alignOptions(seed, stored);
    const differs = (listFields: (item: Item) => unknown) =>
      !isDeepStrictEqual(listFields(aligned), listFields(stored));
    if (differs(listVisibleFields) || stored.isRemoved) {
      correctedIds.push(stored.id);
    }
    if (differs(listVisibleFields) || differs(listLabels)) {
      updated.push({ ...aligned, id: stored.id, chapterId });
    }
  }

  const removed = unmatched
    .map(({ stored }) => stored)
    .filter(stored => !stored.isRemoved);
  const replacements = findReplacements(removed, added);
  return {
    saved: [...updated, ...added],
    correctedIds,
    removals: removed.map(({ id }) => ({
      id,
      replacedById: replacements.get(id) ?? null,
    })),
  };
}
