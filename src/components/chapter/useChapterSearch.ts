import { useState, type ReactElement } from 'react';

import {
  listChapters,
  listOfferedClasses,
  matchesChapter,
  type Chapter,
} from '../../catalog/chapters';
import { getOlympiad } from '../../catalog/olympiads';
import { subjectDetails, SUBJECTS } from '../../catalog/subjects';
import { useActiveChild } from '../../hooks/useActiveChild';
import { EMPTY_FILTER } from './SearchModal';

/** The props with which `SearchPage` searches the active child's chapters, the target's subjects first. */
export function useChapterSearch(
  renderRow: (chapter: Chapter) => ReactElement,
) {
  const child = useActiveChild();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const subjects = [
    ...new Set([
      ...getOlympiad(child.targetOlympiadId).coveredSubjects,
      ...SUBJECTS,
    ]),
  ];
  const groups = listOfferedClasses(child.classLevel).flatMap(classLevel =>
    (filter.subject === null ? subjects : [filter.subject]).map(subject => ({
      title: `${subjectDetails[subject].name} · Class ${classLevel}`,
      rows: listChapters(classLevel, subject)
        .filter(chapter => matchesChapter(filter.query, chapter))
        .map(renderRow),
    })),
  );
  return {
    placeholder: 'Find a chapter or topic',
    subjects,
    filter,
    onFilterChange: setFilter,
    groups,
  };
}
