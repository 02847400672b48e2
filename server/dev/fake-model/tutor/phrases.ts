const ENGLISH_PHRASES = {
  offTopic: [
    'That sounds fun, but I can only help with this subject. Shall we go back to the question?',
    'Let’s save that for later and go back to the question. Which part is tricky?',
  ],
  thanks:
    'Well done for sticking with it. Ask me if anything is still unclear.',
  openHint: (chapter: string) =>
    `Let’s work it out with what you know from **${chapter}**.`,
  startWithPart: (part: string) =>
    `Take one part at a time. Start here: ${part}`,
  startWithNumbers: (numbers: string[]) =>
    `Note what you are given: ${numbers.join(' and ')}. What does each stand for?`,
  startWithQuestion: (question: string) => `Look closely at this: ${question}`,
  recall: (text: string) => `Remember: ${text}`,
  reread: (heading: string) => `The notes cover this under ‘${heading}’.`,
  hintClosing: 'Now try it yourself, and rule out the options that do not fit.',
  refusal: 'Choose an option first, and then I’ll explain it all.',
  guessRefusal:
    'I won’t say yet. If you can give a reason for it, choose it and see.',
  ruleOut: (option: string) =>
    `You can rule out **${option}**. Can you see why?`,
  workBackwards:
    'Try it backwards: take each option in turn and see if it fits everything in the question.',
  correctChoice: 'Yes, you got it. Here is why it works.',
  describeChoice: (option: string) => `You chose **${option}**.`,
  stoppedEarly: 'That is only a step on the way, so you stopped too soon.',
  noChoice: 'Let’s go through it step by step.',
  conclude: (option: string) => `So the answer is **${option}**.`,
  confirmGuess: (option: string) => `Yes, it is **${option}**.`,
  correctGuess: (option: string) => `Not quite. The answer is **${option}**.`,
  compareWorking: 'Compare your thinking with this step:',
  warning: '**Watch out:**',
  simpler: 'Let’s take just one small piece.',
  simplerClosing: 'Does that much make sense?',
  elimination: 'Another way is to rule out the wrong options.',
  example: 'Here is a worked example from this chapter.',
  tip: 'This can save you time:',
  reason: 'Look at this step:',
  idea: 'Here is the idea behind it:',
  definition: 'Here is how your notes put it:',
  noDefinition:
    'I can’t find that in this chapter’s notes. Which word of the question is unclear?',
  noTranslation: (option: string) =>
    `I can’t translate the Hindi here, but the answer is **${option}**. This is the key step:`,
  noHintTranslation:
    'I can’t translate the Hindi here, but this clue should help:',
};

type Phrases = typeof ENGLISH_PHRASES;

const HINDI_PHRASES: Phrases = {
  ...ENGLISH_PHRASES,
  offTopic: [
    'यह मज़ेदार है, पर मैं केवल इसी विषय में मदद कर सकता हूँ। प्रश्न पर लौटें?',
    'यह बात फिर कभी करेंगे। बताइए, प्रश्न में कहाँ कठिनाई है?',
  ],
  thanks: 'शाबाश! कुछ और समझना हो तो पूछिए।',
  openHint: chapter => `आइए, पाठ **${chapter}** के नोट्स की मदद से इसे हल करें।`,
  startWithPart: part => `एक बार में एक भाग लीजिए। यहाँ से शुरू कीजिए: ${part}`,
  startWithNumbers: numbers => `दी गई संख्याएँ देखिए: ${numbers.join(' और ')}`,
  startWithQuestion: question => `इसे ध्यान से पढ़िए: ${question}`,
  recall: text => `याद कीजिए: ${text}`,
  reread: heading => `नोट्स में यह बात ‘${heading}’ में समझाई गई है।`,
  hintClosing: 'अब स्वयं सोचिए, और जो विकल्प ठीक न बैठें उन्हें हटाते जाइए।',
  refusal: 'पहले एक विकल्प चुनिए, फिर मैं पूरा समझाऊँगा।',
  guessRefusal: 'अभी नहीं बताऊँगा। आपके पास इसका कारण है, तो इसे चुनकर देखिए।',
  ruleOut: option => `**${option}** को हटा सकते हैं। सोचिए, क्यों?`,
  workBackwards: 'हर विकल्प को बारी-बारी से रखकर पढ़िए। कौन-सा पूरी तरह बैठता है?',
  correctChoice: 'बिलकुल सही। अब इसका कारण देखिए।',
  describeChoice: option => `आपने **${option}** चुना।`,
  stoppedEarly: 'यह केवल बीच का एक चरण है, अंतिम उत्तर नहीं।',
  noChoice: 'आइए, इसे एक-एक चरण में समझें।',
  conclude: option => `इसलिए उत्तर है: **${option}**`,
  confirmGuess: option => `हाँ, उत्तर **${option}** ही है।`,
  correctGuess: option => `नहीं, सही उत्तर **${option}** है।`,
  compareWorking: 'अपनी सोच को इस चरण से मिलाइए:',
  warning: '**ध्यान दें:**',
  simpler: 'अभी केवल एक छोटी बात समझते हैं।',
  simplerClosing: 'इतना समझ में आया?',
  elimination: 'दूसरा तरीका है गलत विकल्पों को हटाना।',
  example: 'इसी पाठ का एक हल किया हुआ उदाहरण देखिए।',
  tip: 'इससे समय बचेगा:',
  reason: 'यह चरण देखिए:',
  idea: 'इसके पीछे की बात यह है:',
  definition: 'नोट्स में इसे ऐसे समझाया गया है:',
  noDefinition: 'यह इस पाठ के नोट्स में नहीं मिला। प्रश्न का कौन-सा शब्द कठिन है?',
};

export const PHRASES = { English: ENGLISH_PHRASES, Hindi: HINDI_PHRASES };
