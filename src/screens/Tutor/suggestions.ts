import type { Attempt, Question } from '../../api';
import { getOutcome, type Outcome } from '../../domain/results';
import { containsDevanagari } from '../../utils/text';

const ENGLISH_SUGGESTIONS: Record<Exclude<Outcome, 'skipped'>, string[]> = {
  unanswered: ['Explain it more simply', 'Show another way'],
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

const HINT_SUGGESTIONS = ['Give me another hint', 'Explain it more simply'];

const HINDI_SUGGESTIONS = [
  'Explain in English',
  'और आसान भाषा में समझाइए',
  'एक और उदाहरण दीजिए',
];

export function listSuggestions(
  question: Question,
  attempt: Attempt | undefined,
): string[] {
  if (containsDevanagari(question.stem)) {
    return HINDI_SUGGESTIONS;
  }
  return attempt
    ? ENGLISH_SUGGESTIONS[getOutcome(question, attempt.chosenIndex)]
    : HINT_SUGGESTIONS;
}
