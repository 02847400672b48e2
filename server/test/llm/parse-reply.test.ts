import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseReply } from '../../src/llm/parse-reply.js';

const schema = z.object({ text: z.string() });
const JSON_TEXT = '{"text": "Hello"}';

test.each([
  JSON_TEXT,
  `For the set {1, 2}, in the form {"text": "..."}:\n${JSON_TEXT}`,
  `It starts with {" and goes on:\n${JSON_TEXT}`,
  `${JSON_TEXT}\nNote that {a, b} is a set, and {"size": 2} its size.`,
  `\`\`\`json\n${JSON_TEXT}\n\`\`\``,
  `Here it is:\n\n\`\`\`\n${JSON_TEXT}\n\`\`\`\nI hope that helps.`,
  `<think>Perhaps {"text": "Hi"}?</think>\n${JSON_TEXT}`,
  `Perhaps {"text": "Hi"}?</think>\n\`\`\`json\n${JSON_TEXT}\n\`\`\``,
])('reads %j', text => {
  expect(parseReply(text, schema)).toEqual({ text: 'Hello' });
});

test.each(['', 'Sorry.', '{"text": "Hel', '{"text": 7}'])(
  'rejects %j',
  text => {
    expect(() => parseReply(text, schema)).toThrow(
      expect.objectContaining({ kind: 'malformed_reply' }),
    );
  },
);

test('valid JSON is never altered', () => {
  const unit = fc.constantFrom(
    '\\',
    '"',
    '\n',
    '\u0001',
    'u',
    's',
    '{',
    '}',
    'अ',
  );
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      expect(parseReply(JSON.stringify({ text }), schema)).toEqual({ text });
    }),
    { seed: 1 },
  );
});
