import { getEntry } from '../../get-entry.js';
import { pickBoolean, shuffleArray } from '../../random.js';
import { chooseOptions } from '../choices.js';
import { FEMALE_NAMES, MALE_NAMES } from '../names.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { capitalize } from '../wording.js';

/** The female and the male word for each relation. */
const RELATIONS = {
  parent: ['mother', 'father'],
  child: ['daughter', 'son'],
  sibling: ['sister', 'brother'],
  spouse: ['wife', 'husband'],
  grandparent: ['grandmother', 'grandfather'],
  grandchild: ['granddaughter', 'grandson'],
  parentSibling: ['aunt', 'uncle'],
  siblingChild: ['niece', 'nephew'],
  cousin: ['cousin', 'cousin'],
  parentInLaw: ['mother-in-law', 'father-in-law'],
  childInLaw: ['daughter-in-law', 'son-in-law'],
  siblingInLaw: ['sister-in-law', 'brother-in-law'],
};

type Relation = keyof typeof RELATIONS;
type Link = 'parent' | 'child' | 'sibling' | 'spouse';

/** If B is A's `relation` and C is B's `link`, then C is A's `COMPOSITIONS[relation][link]`. Only certain results are listed. */
const COMPOSITIONS: Partial<Record<Relation, Partial<Record<Link, Relation>>>> =
  {
    parent: {
      parent: 'grandparent',
      sibling: 'parentSibling',
      spouse: 'parent',
    },
    child: { child: 'grandchild', sibling: 'child', spouse: 'childInLaw' },
    sibling: {
      parent: 'parent',
      child: 'siblingChild',
      spouse: 'siblingInLaw',
    },
    spouse: { parent: 'parentInLaw', child: 'child', sibling: 'siblingInLaw' },
    grandparent: { spouse: 'grandparent' },
    grandchild: { sibling: 'grandchild' },
    parentSibling: { child: 'cousin', parent: 'grandparent' },
    siblingChild: { sibling: 'siblingChild' },
    cousin: { sibling: 'cousin' },
    parentInLaw: { spouse: 'parentInLaw' },
  };
const LINKS: Link[] = ['parent', 'child', 'sibling', 'spouse'];
const LINK_COUNTS = { easy: 2, medium: 3, hard: 4 };

interface Person {
  name: string;
  isMale: boolean;
  /** To the person before, and to the first person. */
  link: Link;
  relation: Relation;
}

function getWord(relation: Relation, isMale: boolean): string {
  return getEntry(RELATIONS[relation], Number(isMale));
}

function pickChain({
  classLevel,
  difficulty,
  random,
}: TemplateContext): Person[] | null {
  const namesByGender = [
    shuffleArray(FEMALE_NAMES, random),
    shuffleArray(MALE_NAMES, random),
  ];
  const links = LINKS.filter(
    link => link !== 'spouse' || classLevel > 6 || difficulty === 'hard',
  );
  const chain: Person[] = [];
  for (let index = 0; index <= LINK_COUNTS[difficulty]; index++) {
    const previous = chain.at(-1);
    const getRelation = (link: Link) =>
      previous && index > 1 ? COMPOSITIONS[previous.relation]?.[link] : link;
    // Two spouse links in a row would give `previous` two spouses.
    const link = shuffleArray(links, random)
      .filter(next => next !== 'spouse' || previous?.link !== 'spouse')
      .find(getRelation);
    const relation = link && getRelation(link);
    if (!relation) {
      return null;
    }
    const isMale =
      previous && link === 'spouse' ? !previous.isMale : pickBoolean(random);
    chain.push({
      name: getEntry(getEntry(namesByGender, Number(isMale)), index),
      isMale,
      link,
      relation,
    });
  }
  return chain;
}

// Dev is Asha's father. Gita is Dev's sister. How is Gita related to Asha?
function buildDraft(context: TemplateContext): Draft | null {
  const chain = pickChain(context);
  if (!chain) {
    return null;
  }
  const [first, others, last] = [
    getEntry(chain, 0),
    chain.slice(1),
    getEntry(chain, chain.length - 1),
  ];
  const clues = others.map(
    ({ name, link, isMale }, index) =>
      `${name} is ${getEntry(chain, index).name}’s ${getWord(link, isMale)}.`,
  );
  const formatOption = (relation: Relation) =>
    capitalize(getWord(relation, last.isMale));
  // Every option is the key of some chain of this length, so none can be ruled out unread.
  const alternatives = Array.from(
    { length: 8 },
    () => pickChain(context)?.at(-1)?.relation,
  ).filter(relation => relation !== undefined);

  return {
    stem: `${(context.difficulty === 'easy' ? clues : shuffleArray(clues, context.random)).join(' ')} How is **${last.name}** related to **${first.name}**?`,
    choices: chooseOptions(
      context,
      formatOption(last.relation),
      alternatives.map(relation => [
        formatOption(relation),
        `That loses a link of the chain. Start at ${first.name}, and draw the family one person at a time.`,
      ]),
    ),
    steps: others.map(({ name, relation, isMale }, index) =>
      index === 0
        ? getEntry(clues, 0)
        : `${getEntry(clues, index)} So ${name} is ${first.name}’s **${getWord(relation, isMale)}**.`,
    ),
  };
}

export const familyChain: Template = {
  id: 'family-chain',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-relations': 'short-chains',
    'reasoning-7-relations': 'three-generation',
    'reasoning-8-relations': 'family-puzzles',
  },
  buildDraft,
};
