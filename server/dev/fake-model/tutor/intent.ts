// The first match wins.
const INTENT_PATTERNS = [
  [
    'off_topic',
    /\b(?:movies?|films?|songs?|jokes?|games?|ipl|cricket|youtube|minecraft|favou?rite)\b|फ़िल्म|चुटकुला|क्रिकेट/i,
  ],
  ['thanks', /^(?:thanks?|thank you|ok(?:ay)?|got it)\W*$|धन्यवाद/i],
  ['translation', /\bin english\b/i],
  ['mistake', /\b(?:wrong|mistake)\b|गलती/i],
  ['simpler', /\b(?:simpl|eas[iy]|understand|confus)|आसान|समझ नहीं/i],
  ['shortcut', /\b(?:shortcut|trick|faster|quick)/i],
  ['example', /\bexample\b|उदाहरण/i],
  ['another_way', /\b(?:another|other|different) (?:way|method)\b/i],
  ['why', /\b(?:why|how)\b|क्यों|कैसे/i],
  [
    'guess',
    /^(?:so |then )?(?:is it|is the answer|the answer is|it['’]?s|it is|i think|i got|maybe)\b|^[-−₹]?\d|^(?:option )?[a-d]\W*$|^क्या /i,
  ],
  ['answer_request', /\b(?:answer|which option)\b|उत्तर|जवाब/i],
  ['definition', /\bwhat(?:['’]?s| is| are| does)\b|\bmean|क्या|किसे|मतलब/i],
] as const;

export type Intent = (typeof INTENT_PATTERNS)[number][0] | 'other';

export function detectIntent(message: string): Intent {
  const text = message.trim();
  return (
    INTENT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other'
  );
}
