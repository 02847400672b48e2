import { useNavigation } from '@react-navigation/native';

import { ChapterRow, SearchPage, useChapterSearch } from '../../components';
import { findChapterProgress } from '../../domain/progress';
import { useProgress } from '../../hooks/useProgress';

export function ChapterSearchScreen() {
  const navigation = useNavigation();
  const progress = useProgress();
  const search = useChapterSearch(chapter => (
    <ChapterRow
      key={chapter.id}
      chapter={chapter}
      chapterProgress={findChapterProgress(progress, chapter.id)}
    />
  ));
  return (
    <SearchPage
      title="Find a chapter"
      onClose={navigation.goBack}
      {...search}
    />
  );
}
