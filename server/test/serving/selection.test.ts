import { expect, test } from 'vitest';
import {
  assignBestCandidates,
  Selection,
} from '../../src/serving/selection.js';

const group = { chapterId: 'math-7-1-8', difficulty: 'easy' };

function buildRequest(preferences?) {
  return {
    slot: { ...group, questionId: null, preferences },
    style: { formatWeights: { direct: 1 } },
    drawnFormat: 'direct',
  };
}

function buildCandidate(topicId) {
  return {
    ...group,
    questionId: topicId,
    identityHash: topicId,
    topicId,
    format: 'direct',
    passageHash: null,
    isOtherStyle: false,
  };
}

test.each([undefined, {}, { topicId: undefined }])(
  'a slot with preferences %o leaves the only question of a topic to the slot that prefers it',
  preferences => {
    const selection = new Selection();
    const requests = [
      buildRequest(preferences),
      buildRequest({ topicId: 'areas' }),
    ];

    assignBestCandidates(
      selection,
      requests,
      ['areas', 'tables'].map(buildCandidate),
    );

    expect(
      requests.map(({ slot }) => selection.candidatesBySlot.get(slot).topicId),
    ).toEqual(['tables', 'areas']);
  },
);
