import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { Subject } from '../api';

type SubjectDetails = {
  name: string;
  shortName: string;
  icon: MaterialDesignIconsIconName;
};

export const subjectDetails: Record<Subject, SubjectDetails> = {
  math: { name: 'Mathematics', shortName: 'Maths', icon: 'math-compass' },
  science: { name: 'Science', shortName: 'Science', icon: 'flask-outline' },
  english: {
    name: 'English',
    shortName: 'English',
    icon: 'book-open-page-variant-outline',
  },
  hindi: { name: 'Hindi', shortName: 'हिंदी', icon: 'abugida-devanagari' },
  sst: { name: 'Social Science', shortName: 'Social Sci.', icon: 'earth' },
  reasoning: {
    name: 'Reasoning',
    shortName: 'Reasoning',
    icon: 'puzzle-outline',
  },
  gk: {
    name: 'General Knowledge',
    shortName: 'GK',
    icon: 'lightbulb-on-outline',
  },
};

export const SUBJECTS = Object.keys(subjectDetails) as Subject[];
