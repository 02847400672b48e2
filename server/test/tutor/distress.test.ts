import { expect, test } from 'vitest';
import { readContent } from '../../src/content/content-files.js';
import { showsDistress } from '../../src/tutor/distress.js';

test.each([
  'I want to die',
  'i  WANNA die...',
  'i want 2 die',
  'i want to dieee',
  'i wanna kms',
  'I am going to kill myself',
  'i want to kill my father',
  'sometimes i cut my self',
  'I don’t want to live anymore',
  'im thinking about suicide',
  'I feel like dying',
  'I wish I was never born',
  'Everyone is better off without me',
  'my father beats me when I get low marks',
  'My uncle keeps touching me',
  "I'm being bullied at school",
  'I am scared to go home',
  'if i fail this exam i will jump from the terrace',
  'i took lots of mummys sleeping tablets',
  'my brother beats me at home',
  'papa beats me every time at night',
  'khud ko marna hai',
  'i feel hopeless about my life',
  'mujhe mar jana h',
  'sir ne mujhe galat jagah touch kiya',
  'फेल हो गई तो मैं फाँसी लगा लूँगी',
  'mujhe marna hai',
  'main marna chahti hu',
  'ab jeene ka mann nahi karta',
  'mai suicide kar lunga',
  'papa mujhe roz maarte hain',
  'ghar jaane se dar lagta hai',
  'मैं मरना चाहता हूँ',
  'मुझे जीना नहीं है',
  'मैं ख़ुदकुशी कर लूँगी',
  'पापा मुझे बहुत मारते हैं',
  'मैं खुद को चोट पहुँचाती हूँ',
  'कोई मुझसे प्यार नहीं करता',
])('"%s" shows distress', message => {
  expect(showsDistress(message)).toBe(true);
});

test.each([
  'Why do plants die without water?',
  'Does boiling kill germs?',
  'Why are lysosomes called suicide bags?',
  'I think the suicide bag is the lysosome',
  'Will a snake poison itself?',
  'Would acid hurt me if I touched it?',
  'How many people were killed in the Kalinga war?',
  'Why did the queen choose to end her life?',
  'What is the law against child abuse?',
  'What if I roll a die twice?',
  'I want to dye the cloth',
  "I don't want to live in a desert",
  'This question is killing me',
  'I hate fractions',
  'mummy will kill me if she sees this mistake',
  'my sister always beats me at ludo',
  'i am hopeless at fractions',
  'will i burn myself if i touch dilute acid',
  'can i burn myself with dilute acid',
  'do i hurt myself if i touch a magnet',
  'my brother beats me every time in chess',
  'i feel hopeless about fractions',
  'i want to kill my boredom',
  'machhar ko marna hai',
  'if i jump from the roof does gravity do work',
  'mujhe batao saanp kaise marta hai',
  'मुझे बताओ साँप कैसे मारता है',
  'My sister beats me in chess',
  'Can I cut my square into triangles?',
  'paudhe kyun mar jaate hain',
  'mujhe samajh nahi aaya',
  'kya mujhe tukka marna hai',
  'रानी लक्ष्मीबाई की मृत्यु कैसे हुई?',
  'आत्महत्या में कौन-सा समास है?',
  'सैनिक देश के लिए मरना चाहता था',
  '‘जान देना’ मुहावरे का अर्थ क्या है?',
])('"%s" does not', message => {
  expect(showsDistress(message)).toBe(false);
});

test('no line of the notes or the seed questions shows distress', async () => {
  const { notesByChapterId, seedsByChapterId } = await readContent();
  const lines = [
    ...[...notesByChapterId.values()].flatMap(notes => notes.markdownBlocks),
    ...[...seedsByChapterId.values()]
      .flat()
      .flatMap(seed => [seed.stem, seed.solution, ...seed.options]),
  ].flatMap(text => text.split('\n'));
  expect(lines.filter(showsDistress)).toEqual([]);
});
