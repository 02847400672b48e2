import type { ChapterStatus, Difficulty, PracticeLevel } from '../api';
import { tones, type Tone } from '../theme';

type Label = { label: string; tone: Tone };

export const difficultyDetails = {
  easy: { label: 'Easy', tone: tones.success },
  medium: { label: 'Medium', tone: tones.warning },
  hard: { label: 'Hard', tone: tones.danger },
} satisfies Record<Difficulty, Label>;

export const statusDetails = {
  not_started: { label: 'Not started', tone: tones.neutral },
  in_progress: { label: 'In progress', tone: tones.warning },
  ready: { label: 'Ready', tone: tones.success },
} satisfies Record<ChapterStatus, Label>;

export const levelDetails = {
  warm_up: {
    label: 'Warm-up',
    hint: 'Easier',
    summary: 'Easier questions, one idea at a time',
  },
  exam: {
    label: 'Exam',
    hint: 'Mixed',
    summary: 'Easy to hard, mixed as in the paper',
  },
  achievers: {
    label: 'Achievers',
    hint: 'Harder',
    summary: 'Harder questions, with more steps',
  },
} satisfies Record<
  PracticeLevel,
  { label: string; hint: string; summary: string }
>;
