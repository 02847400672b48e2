import { rules } from '../../catalog/rules';
import type { IconName } from '../../components';
import type { Operator } from '../../services/types';

type PrivacySection = { icon: IconName; title: string; points: string[] };

/** A change of meaning here needs a new `privacyNoticeVersion` in content/rules.json. */
const POLICY_SECTIONS: PrivacySection[] = [
  {
    icon: 'database-outline',
    title: 'What we store',
    points: [
      'Your email address, your Google account ID if you sign in with Google, and when you accepted this notice.',
      "Each child's name, class, Olympiad and exam date.",
      'Their answers, practice time, badges, tutor chats and any questions they report. We use these for revision, progress and your weekly report.',
      `For about ${rules.signIn.codeRetentionHours} hours after you ask for a code, a scrambled form of your email and internet address, to stop misuse.`,
    ],
  },
  {
    icon: 'creation',
    title: 'What goes to the AI',
    points: [
      'To write questions, an outside AI service gets the chapter, the class and the paper style.',
      "For the tutor it also gets the question, your child's choice and the messages in that chat.",
      'We never add a name, email address or ID. Please ask your child not to type personal details to the tutor.',
      'Notes and questions are written and checked by AI, which can make mistakes. You can report any question or reply.',
    ],
  },
  {
    icon: 'shield-check-outline',
    title: 'What we never do',
    points: [
      "Padak has no ads and no third-party trackers. It doesn't use your location, contacts, camera or microphone.",
    ],
  },
  {
    icon: 'trash-can-outline',
    title: 'How to delete it',
    points: [
      'To erase one child, open Settings, choose the child and tap Delete child.',
      'To erase everything, tap Delete my data in Settings. You are signed out at once, and all records are removed within 30 days.',
      `Signing out clears this phone. Answers that have not synced wait here for ${rules.unsyncedRetentionDays} days, for your next sign-in.`,
    ],
  },
];

export function listPrivacySections(
  operator: Operator | null,
): PrivacySection[] {
  if (!operator) {
    return POLICY_SECTIONS;
  }
  const operatorSection: PrivacySection = {
    icon: 'email-outline',
    title: 'Who we are',
    points: [
      `Padak is run by ${operator.name}.`,
      `For a question, a complaint or a copy of your data, write to ${operator.email}.`,
    ],
  };
  return [operatorSection, ...POLICY_SECTIONS];
}
