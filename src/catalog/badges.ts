import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { BadgeCode } from '../api';
import type { MedalFamily } from '../theme';

type BadgeDetails = {
  title: string;
  family: MedalFamily;
  icon: MaterialDesignIconsIconName;
  /** The condition for earning the badge. */
  goal: string;
  /** Shown once the badge is earned. */
  praise: string;
};

export const badgeDetails: Record<BadgeCode, BadgeDetails> = {
  first_practice: {
    title: 'First practice',
    family: 'milestone',
    icon: 'sprout',
    goal: 'Finish a practice',
    praise: 'You finished your first practice.',
  },
  first_test: {
    title: 'First test',
    family: 'milestone',
    icon: 'flag-checkered',
    goal: 'Finish a test',
    praise: 'You finished your first test.',
  },
  streak_3: {
    title: '3-day streak',
    family: 'streak',
    icon: 'lightning-bolt',
    goal: 'Practise 3 days in a row',
    praise: 'You practised 3 days in a row.',
  },
  streak_7: {
    title: '7-day streak',
    family: 'streak',
    icon: 'fire',
    goal: 'Practise 7 days in a row',
    praise: 'You practised every day for a week.',
  },
  streak_30: {
    title: '30-day streak',
    family: 'streak',
    icon: 'crown',
    goal: 'Practise 30 days in a row',
    praise: 'You practised every day for a month.',
  },
  first_chapter_ready: {
    title: 'Chapter ready',
    family: 'chapter',
    icon: 'book-check',
    goal: 'Get a chapter ready',
    praise: 'Your first chapter is ready for the exam.',
  },
  chapters_ready_5: {
    title: '5 chapters',
    family: 'chapter',
    icon: 'bookshelf',
    goal: 'Get 5 chapters ready',
    praise: 'Five chapters are ready for the exam.',
  },
  correct_100: {
    title: '100 correct',
    family: 'answer',
    icon: 'check-decagram',
    goal: 'Get 100 answers right',
    praise: 'You got 100 answers right.',
  },
  correct_500: {
    title: '500 correct',
    family: 'answer',
    icon: 'rocket-launch',
    goal: 'Get 500 answers right',
    praise: 'You got 500 answers right.',
  },
  perfect_test: {
    title: 'Perfect test',
    family: 'answer',
    icon: 'trophy',
    goal: 'Score 100%',
    praise: 'You got every question of a test right.',
  },
  revised_50: {
    title: '50 revised',
    family: 'revision',
    icon: 'autorenew',
    goal: 'Revise 50 questions',
    praise: 'You revised 50 questions.',
  },
  subjects_5: {
    title: 'All-rounder',
    family: 'milestone',
    icon: 'compass',
    goal: 'Practise 5 subjects',
    praise: 'You practised five different subjects.',
  },
  first_mock: {
    title: 'First mock',
    family: 'mock',
    icon: 'file-document-check',
    goal: 'Finish a mock paper',
    praise: 'You sat your first mock paper.',
  },
  mocks_5: {
    title: '5 mocks',
    family: 'mock',
    icon: 'file-document-multiple',
    goal: 'Finish 5 mock papers',
    praise: 'You sat five mock papers.',
  },
  mock_personal_best: {
    title: 'New best',
    family: 'mock',
    icon: 'trending-up',
    goal: 'Beat your best mock',
    praise: 'You beat your best marks in a mock paper.',
  },
  mock_80_percent: {
    title: 'High scorer',
    family: 'mock',
    icon: 'medal',
    goal: 'Score 80% in a mock',
    praise: 'You scored 80% or more in a mock paper.',
  },
};
