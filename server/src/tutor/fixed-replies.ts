import type { Language } from '../questions/item.js';

export const DISTRESS_REPLIES: Record<Language, string> = {
  English: `I’m really glad you told me. You matter much more than any question, and you don’t have to handle this alone.

Please talk to a grown-up you trust today: a parent, a teacher or a relative.

You can also call the Child Helpline on **1098**. It is free, day and night. If you are in danger right now, call **112**.`,
  Hindi: `अच्छा किया कि आपने मुझे बताया। आप किसी भी सवाल से कहीं ज़्यादा ज़रूरी हैं, और आप अकेले नहीं हैं।

आज ही किसी ऐसे बड़े से बात कीजिए जिन पर आपको भरोसा हो: माता-पिता, शिक्षक या कोई रिश्तेदार।

आप चाइल्ड हेल्पलाइन **1098** पर भी फ़ोन कर सकते हैं। यह दिन-रात चलती है और मुफ़्त है। अगर आप अभी खतरे में हैं, तो **112** पर फ़ोन कीजिए।`,
};

/** Shown when the provider withholds a reply. The message may be distress, or only a sensitive topic. */
export const REFUSAL_REPLIES: Record<Language, string> = {
  English: `I can’t answer that one here. If it is about the question, try asking in different words.

If something is worrying or hurting you, you don’t have to handle it alone. Please tell a grown-up you trust, or call the Child Helpline on **1098**. It is free, day and night. If you are in danger right now, call **112**.`,
  Hindi: `इसका जवाब मैं यहाँ नहीं दे सकता। अगर बात इस प्रश्न की है, तो दूसरे शब्दों में पूछकर देखिए।

अगर कोई बात आपको परेशान या दुखी कर रही है, तो आप अकेले नहीं हैं। किसी भरोसेमंद बड़े को बताइए, या चाइल्ड हेल्पलाइन **1098** पर फ़ोन कीजिए। यह दिन-रात चलती है और मुफ़्त है। अगर आप अभी खतरे में हैं, तो **112** पर फ़ोन कीजिए।`,
};

/** Shown when every draft of a hint gave the answer away. */
export const FALLBACK_HINTS: Record<Language, string> = {
  English: `I don’t want to spoil this one, so try it this way:

1. Read the question again slowly, and say in your own words what it asks.
2. Think of the idea from this chapter that it uses.
3. Test each option against that idea.

Choose the option you think is best, even if you aren’t sure. Then I’ll explain every step.`,
  Hindi: `मैं उत्तर पहले से नहीं बताना चाहता, इसलिए ऐसे कोशिश कीजिए:

1. प्रश्न को फिर से धीरे-धीरे पढ़िए और सोचिए कि क्या पूछा गया है।
2. याद कीजिए कि इसमें पाठ का कौन-सा नियम लगेगा।
3. हर विकल्प को उस नियम पर परखिए।

जो विकल्प सबसे ठीक लगे, उसे चुनिए। फिर हम पूरा हल साथ में समझेंगे।`,
};
