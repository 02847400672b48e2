import { listWords } from '../text.js';

const STOP_WORDS = new Set(
  `a an the is are was were be of in on at to by for from with and or it its this that these
  what which who why how do does did we you i me has have many much mean means not so as one
  them they their come can will all each into than when if only more same other no there
  statement correct match है हैं का की के को में से और क्या क्यों कौन सा सी यह पर होता होती किसे कहते कथन सही`.split(
    /\s+/,
  ),
);

function listKeywords(text: string): Set<string> {
  const words = listWords(text).filter(word => !STOP_WORDS.has(word));
  return new Set(words.map(word => word.replace(/(?:ing|ed|es|e|s)$/, '')));
}

/** Returns the texts that share a keyword with `query`, best first. Rare and bold keywords weigh more. */
export function searchTexts(texts: string[], query: string): string[] {
  const documents = texts.map(text => ({
    text,
    keywords: listKeywords(text),
    boldKeywords: listKeywords(text.match(/\*\*.+?\*\*/g)?.join(' ') ?? ''),
    score: 0,
  }));
  for (const keyword of listKeywords(query)) {
    const matches = documents.filter(({ keywords }) => keywords.has(keyword));
    for (const match of matches) {
      match.score += (match.boldKeywords.has(keyword) ? 2 : 1) / matches.length;
    }
  }
  return documents
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ text }) => text);
}

/** Returns all of `texts`, with the results of `searchTexts` first. */
export function sortByRelevance(texts: string[], query: string): string[] {
  return [...new Set([...searchTexts(texts, query), ...texts])];
}
