import type { Question } from '../../store/api';
import { getOutcome, type Outcome } from '../../utils/results';
import { containsDevanagari } from '../../utils/text';

const ENGLISH_SUGGESTIONS: Record<Outcome, string[]> = {
  unanswered: ['Give me another hint', 'Explain it more simply'],
  wrong: [
    'Where did I go wrong?',
    'Explain it more simply',
    'Show another way',
  ],
  correct: [
    'Show another way',
    'Is there a shortcut?',
    'Explain it more simply',
  ],
};

const HINDI_SUGGESTIONS = [
  'Explain in English',
  'और आसान भाषा में समझाइए',
  'एक और उदाहरण दीजिए',
];

export function listSuggestions(
  question: Question,
  chosenIndex: number | null,
): string[] {
  return containsDevanagari(question.stem)
    ? HINDI_SUGGESTIONS
    : ENGLISH_SUGGESTIONS[getOutcome(question, chosenIndex)];
}
