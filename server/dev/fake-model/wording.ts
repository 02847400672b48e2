import type { Language } from '../../src/questions/item.js';

const ENGLISH_WORDING = {
  language: 'English' as Language,
  statement: 'Statement',
  statementsQuestion: 'Which of these statements is or are correct?',
  truthRowQuestion: 'Mark each statement, in order, as true (T) or false (F).',
  describeTrueClaim: (label: string, fact: string) =>
    `${label} is correct. ${fact}`,
  describeFalseClaim: (label: string, fact: string) =>
    `${label} is incorrect. It should read: ${fact}`,
  allTrueMistake:
    'Assuming that one statement has to be wrong. Check each one on its own.',
  describeMissingTerm: (term: string) => `The blank needs **${term}**.`,
  describeConfusedTerm: (term: string, usage: string) =>
    `‘${term}’ belongs to another idea: ${usage}`,
  askMatching: (first: string, second: string) =>
    `Match **${first}**, **${second}** and the rest with the second column.`,
  askLookup: (left: string) => `What completes the row for **${left}**?`,
  recallTable: (heading: string) =>
    `Recall the table under ‘${heading}’ in the notes.`,
  describePair: (left: string, right: string) =>
    `‘${left}’ goes with **${right}**.`,
  describeWrongPair: (right: string, left: string, wrongLeft: string) =>
    `‘${right}’ goes with ‘${left}’, not with ‘${wrongLeft}’.`,
};

export type Wording = typeof ENGLISH_WORDING;

const HINDI_WORDING: Wording = {
  language: 'Hindi',
  statement: 'कथन',
  statementsQuestion: 'इनमें से कौन-सा या कौन-से कथन सही हैं?',
  truthRowQuestion: 'हर कथन को क्रम से सही (T) या गलत (F) बताइए।',
  describeTrueClaim: (label, fact) => `${label} सही है। ${fact}`,
  describeFalseClaim: (label, fact) => `${label} गलत है। सही बात यह है: ${fact}`,
  allTrueMistake:
    'यह मान लेना कि कोई एक कथन तो गलत होगा ही। हर कथन को अलग से जाँचिए।',
  describeMissingTerm: term => `खाली स्थान में **${term}** आएगा।`,
  describeConfusedTerm: (term, usage) => `‘${term}’ का प्रसंग अलग है: ${usage}`,
  askMatching: (first, second) =>
    `**${first}**, **${second}** आदि का दूसरे स्तंभ से मिलान कीजिए।`,
  askLookup: left => `तालिका में **${left}** के सामने क्या आएगा?`,
  recallTable: heading => `नोट्स में ‘${heading}’ वाली तालिका याद कीजिए।`,
  describePair: (left, right) => `‘${left}’ का मेल **${right}** से है।`,
  describeWrongPair: (right, left, wrongLeft) =>
    `‘${right}’ का मेल ‘${left}’ से है, ‘${wrongLeft}’ से नहीं।`,
};

/** The sentences around the sources of a composed question. */
export const WORDING = { English: ENGLISH_WORDING, Hindi: HINDI_WORDING };
