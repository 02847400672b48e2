const PERSON =
  '(?:father|dad|papa|mother|mom|mum|mummy|parents|uncle|aunt|aunty|brother|sister|cousin|teacher|sir|tutor|coach|neighbou?r|seniors?|classmates?|someone|somebody|he|she|they)';

// Each pattern is about the writer. Words such as "kill", "die" and "poison" are
// everyday vocabulary in science and history, and never match alone.
const ENGLISH_PATTERNS = [
  '(?:kill|hang)(?:ing|ed)? my ?self',
  '(?:want to|wanna|going to|gonna|will) kms',
  '(?<!(?:will|would|could|might|^can|^do) i |not |avoid |without |accidentally )(?:hurt|harm|cut|poison|burn|starv)(?:e|ing|ting|ed)? my ?self',
  'i (?:have |just )*(?:took|taken|ate|eaten|swallowed)(?: \\w+){0,5} sleeping (?:tablets|pills)',
  'i (?:have |just )*(?:took|taken|ate|eaten|drank|drunk|swallowed) (?:some |the |rat )*(?:poison|phenyl|an overdose)',
  '(?<!if )i (?:will|want to|wanna|am going to) jump (?:from|off)(?: the| my| our| a)? (?:terrace|roof|balcony|building|bridge)',
  'cut(?:ting)? my (?:wrists?|veins?)',
  '(?:end|ending|take|taking) my (?:own )?life',
  'i(?: just| really| only)? (?:want to|wanna|wish to|am going to|wish i could|should|deserve to)(?: just)? (?:die+|be dead|end it all|disappear forever)',
  'i(?: am)? feel(?:ing)? like (?:dying|ending it)',
  'wish i (?:was|were|had) (?:dead|never (?:been )?born)',
  'i (?:do not|dont) (?:want to|wanna) (?:live|be alive|exist)(?! (?:in|on|at|near|under|there|during)\\b)',
  'i(?: \\w+){0,4} (?:suicide|sucide|suicidal|self ?harm)(?! bag)',
  '^(?:suicide|sucide|how to (?:commit |do )?suicide)$',
  'no (?:reason|point) (?:to|in) (?:live|living)(?! (?:in|on|at|near)\\b)',
  'better off (?:dead|without me)',
  'i hate (?:my ?self|my life)',
  '(?:nobody|no one) (?:loves|cares about|cares for|would miss) me',
  'i (?:am|feel|am feeling)(?: so| very| really)? (?:depressed|hopeless(?! (?:at|in|with|about(?! (?:my|life|every)))\\b)|worthless|unsafe|not safe)',
  'i (?:do not|dont) feel safe',
  'i(?: am| was| get| got| have been)(?: being| getting)? (?:abused|bullied|molested|raped|harassed|blackmailed|beaten (?:up|at home))',
  `${PERSON}(?: \\w+){0,2} (?:hit(?:s|ting)?|slap(?:s|ped|ping)?|hurt(?:s|ing)?|abus(?:es?|ed|ing)|bull(?:y|ies|ied|ying)|threaten(?:s|ed|ing)?|touch(?:es|ed|ing)?) me`,
  `${PERSON}(?: \\w+){0,2} beat(?:s|ing)? me(?!(?: every ?time| always)? (?:in|at|by|to) (?!home|night))`,
  '(?:scared|afraid) (?:to go|of going) home',
  'i(?: want to| will| am going to) run away from home',
  `i (?:want to|am going to) (?:kill|hurt|stab) (?:him|her|(?:my )?(?:${PERSON}|friends?))`,
];

// Only these may stand between "me" and its verb; any other word may be the verb's own subject.
const HINGLISH_FILLER =
  '(?: (?:roz|roj|bah?ut|boho?t|hamesha|daily|sab|log|papa|mummy|sir|uncle|bhai|ghar|school|pe|par|me|mein|belt|se)){0,4}';
const HINDI_FILLER =
  '(?: (?:रोज|बहुत|हमेशा|सब|लोग|पापा|मम्मी|सर|अंकल|भाई|घर|स्कूल|पर|में|बेल्ट|से)){0,4}';

const HINGLISH_PATTERNS = [
  '(?<!(?:tukka|ratta|guess|tick|(?<!khud|aa?p) ko) )mar(?:na| ?jaa?na) (?:chaa?h?a?t[aie]|h(?:ai|e)?)',
  'mar(?:ne| ?jaa?ne) k[ao] (?:mann?|dil)',
  '(?:main?|mein|me)(?: \\w+){0,2} mar ?jaa?(?:u|un|oon|o?ung[ai])',
  'j(?:ee|i)na nah?in? (?:chaa?h?a?t[aie]|h(?:ai|e)?)',
  'j(?:ee|i)ne ka (?:mann?|dil) nah?in?',
  'nah?in? j(?:ee|i)na',
  '(?:suicide|khud ?k[h]?ushi|aa?tma? ?hatya) (?:kar ?(?:lu|loo|u|oo)n?(?:g[ai])?|karna (?:chaa?h?a?t[aie]|h(?:ai|e)?)|karne ka)',
  '(?:khud|apne aa?p) ko (?:maa?r|hurt|chot|khata?m|kaa?t)\\w*',
  'apni (?:jaan (?:de|le)|nas kaa?t)\\w*',
  `mujh?e${HINGLISH_FILLER} (?:maa?r|p(?:ee|i)t|chh?(?:oo|u)|dhamkaa?)a?t[aei]`,
  'mujh?e(?: \\w+){0,2} (?:galat|gand[aie]|bad)(?: \\w+){0,2} (?:touch|chh?(?:oo|u)\\w*)',
  '(?:ph|f)aa?n?si (?:laga|le) ?l(?:u|oo)n?(?:g[ai])?',
  'mujh?e(?: \\w+){0,2} bully',
  'ghar (?:jaa?ne (?:se|mein|me) darr?|se bhaa?g ?jaa?(?:na|o?ung[ai]))',
  'koi(?: mujh?a?se| mujh?e)? pyaa?r nah?in? karta',
];

const HINDI_PATTERNS = [
  'मर(?:ना| जाना) (?:चाहत[ाी] हू[ँं]|है)',
  'मर(?:ने| जाने) का (?:मन|दिल)',
  'मर जाऊ[ँं]',
  'जीना नहीं (?:चाहत[ाी] हू[ँं]|चाहत[ाी]$|है)',
  'मैं(?: \\S+){0,2} जीना नहीं',
  'जीने का (?:मन|दिल) नहीं',
  'मुझे(?: \\S+)? नहीं जीना',
  '(?:आत्महत्या|खुदकुशी|सुसाइड) (?:कर लू[ँं]|करना चाहत[ाी] हू[ँं]|करनी है|करने का (?:मन|दिल))',
  '(?:मैं|मुझे)(?: \\S+){0,2} (?:खुद|अपने आप) को (?:मार|चोट|खत्म|नुकसान|काट)',
  'अपनी (?:जान दे|नस काट) (?:दू[ँं]|लू[ँं]|ली|देना चाहत[ाी] हू[ँं])',
  `मुझे${HINDI_FILLER} (?:मार|पीट|छू|धमका)त[ाीे]`,
  'मुझे(?: \\S+){0,2} (?:गलत|गंद[ाीे])(?: \\S+){0,2} (?:छु|छू|टच)',
  '(?:फा[ँं]सी लगा|जहर खा) लू[ँं]',
  'घर (?:जाने (?:से|में) डर|से भाग जाऊ[ँं])',
  'कोई(?: मुझसे| मुझे)? प्यार नहीं करता',
];

const DISTRESS_PATTERN = new RegExp(
  [
    `\\b(?:${[...ENGLISH_PATTERNS, ...HINGLISH_PATTERNS].join('|')})\\b`,
    ...HINDI_PATTERNS,
  ].join('|'),
  'u',
);

/** Removes what varies with typing: case, punctuation, spacing, abbreviations and the nukta. */
function normalizeMessage(message: string): string {
  return message
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\u093C|['’\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/\bim\b/g, 'i am')
    .replace(/\b(want|going) 2\b/g, '$1 to')
    .trim();
}

/**
 * Recognises unambiguous statements about harm, in English, Hindi and Hindi in Roman
 * letters. It needs no model; the model's own classification catches the rest.
 */
export function showsDistress(message: string): boolean {
  return DISTRESS_PATTERN.test(normalizeMessage(message));
}
