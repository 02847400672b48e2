import openApi from '../../server/openapi.json';
import { CLASS_LEVELS, DIFFICULTIES, rules } from './rules';
import { SUBJECTS } from './subjects';

const { schemas } = openApi.components;

function getNewSessionFields(kind) {
  return schemas.NewSession.oneOf.find(({ properties }) =>
    properties.kind.enum.includes(kind),
  ).properties;
}

test.each([
  [
    'classes',
    CLASS_LEVELS,
    schemas.ClassLevel.anyOf.flatMap(level => level.enum),
  ],
  ['difficulties', DIFFICULTIES, schemas.Difficulty.enum],
  ['subjects', new Set(SUBJECTS), new Set(schemas.Subject.enum)],
  [
    'code length',
    `^\\d{${rules.signIn.codeLength}}$`,
    schemas.SignInCodeVerification.properties.code.pattern,
  ],
  [
    'privacy notice version',
    rules.privacyNoticeVersion,
    schemas.SignInCodeVerification.properties.privacyNoticeVersion.maximum,
  ],
  [
    'chapters in a test',
    Math.max(...rules.session.testQuestionCounts),
    getNewSessionFields('test').chapterIds.maxItems,
  ],
  [
    'questions in a revision',
    rules.session.maxRevisionQuestionCount,
    getNewSessionFields('revision').questionIds.maxItems,
  ],
  [
    'seconds in an attempt',
    rules.session.maxSecondsPerVisit,
    schemas.Attempt.properties.timeSec.maximum,
  ],
  [
    'seconds in a visit',
    rules.session.maxSecondsPerVisit,
    schemas.ActivityVisit.properties.seconds.maximum,
  ],
])('the app and the API agree on %s', (_limit, appValue, apiValue) => {
  expect(appValue).toEqual(apiValue);
});
