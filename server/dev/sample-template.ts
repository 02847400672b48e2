import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Item } from '../src/questions/item.js';
import type { Random } from '../src/random.js';
import { buildTemplateItem } from '../src/templates/build-item.js';
import type { Template } from '../src/templates/template.js';

export interface Sample extends Item {
  chapterId: string;
  classLevel: number;
}

export function createSeededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Returns the same `count` questions for the same seed, cycling over difficulties and then chapters. */
export function sampleTemplate(
  template: Template,
  count: number,
  seed = 1,
): Sample[] {
  const random = createSeededRandom(seed);
  const requests = Object.keys(template.topicIdsByChapterId).flatMap(
    chapterId =>
      template.difficulties.map(difficulty => ({
        chapterId,
        classLevel: Number(chapterId.split('-')[1]),
        difficulty,
      })),
  );
  return Array.from(
    { length: Math.ceil(count / requests.length) },
    () => requests,
  )
    .flat()
    .slice(0, count)
    .map(request => ({
      ...request,
      ...buildTemplateItem(template, request, random),
    }));
}
