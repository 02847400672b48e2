/** The sentences that join facts into a composed question. */
export const WORDING = {
  English: {
    names: [
      'Meera',
      'Arjun',
      'Zoya',
      'Tenzin',
      'Kavya',
      'Ishaan',
      'Nandini',
      'Farhan',
      'Gurleen',
      'Joseph',
      'Lakshmi',
      'Rohan',
    ],
    statement: 'Statement',
    question: 'Question',
    answer: 'Answer',
    pupil: 'Pupil',
    statementsLead: (name: string) =>
      `${name} wrote these answers while revising. Which of them are correct?`,
    only: (numerals: string[]) => `Only ${numerals.join(' and ')}`,
    all: (count: number) => (count === 2 ? 'Both I and II' : 'I, II and III'),
    none: (count: number) =>
      count === 2 ? 'Neither I nor II' : 'None of these',
    describeCorrectClaim: (numeral: string) => `So ${numeral} is correct.`,
    describeWrongClaim: (numeral: string, answer: string) =>
      `So ${numeral} is wrong; it should be ‘${answer}’.`,
    matchingLead: 'Match each question with its answer.',
    tableLead: 'Four friends compare their answers to two questions.',
    tableQuestion: 'Who has both answers right?',
    tableConclusion: (name: string) =>
      `Only ${name} has both of these answers.`,
  },
  Hindi: {
    names: [
      'मीरा',
      'अर्जुन',
      'ज़ोया',
      'कबीर',
      'काव्या',
      'ईशान',
      'नंदिनी',
      'फ़रहान',
      'गुरलीन',
      'रोहन',
    ].map(name => name.normalize()),
    statement: 'कथन',
    question: 'प्रश्न',
    answer: 'उत्तर',
    pupil: 'विद्यार्थी',
    statementsLead: (name: string) =>
      `${name} ने अभ्यास में ये उत्तर लिखे। इनमें से कौन-से सही हैं?`,
    only: (numerals: string[]) => `केवल ${numerals.join(' और ')}`,
    all: (count: number) => (count === 2 ? 'I और II दोनों' : 'I, II और III'),
    none: (count: number) => (count === 2 ? 'न I, न II' : 'इनमें से कोई नहीं'),
    describeCorrectClaim: (numeral: string) => `इसलिए ${numeral} सही है।`,
    describeWrongClaim: (numeral: string, answer: string) =>
      `इसलिए ${numeral} गलत है; उत्तर ‘${answer}’ होगा।`,
    matchingLead: 'हर प्रश्न का उसके उत्तर से मिलान कीजिए।',
    tableLead: 'चार मित्र दो प्रश्नों के अपने उत्तर मिला रहे हैं।',
    tableQuestion: 'किसके दोनों उत्तर सही हैं?',
    tableConclusion: (name: string) => `ये दोनों उत्तर केवल ${name} ने दिए हैं।`,
  },
};

export type Wording = (typeof WORDING)[keyof typeof WORDING];
