import { useEffect, useState } from 'react';

import type { Chapter } from '../../catalog/chapters';
import { loadBundledNotes } from '../../catalog/notes';
import { useServices } from '../../hooks/useServices';
import { useGetChapterNotesQuery } from '../../api';
import { getNotesStorageKey } from '../../store/cache/responseCache';

/** The chapter's Markdown: the server's latest, else the copy last fetched, else the bundled one. */
export function useChapterNotes(chapter: Chapter): string {
  const { storage } = useServices();
  const storageKey = getNotesStorageKey(chapter.id);
  const [storedMarkdown, setStoredMarkdown] = useState<string | null>(null);
  const fetchedMarkdown = useGetChapterNotesQuery({
    id: chapter.id,
  }).currentData?.markdownBlocks.join('\n\n');

  useEffect(() => {
    storage.getItem(storageKey).then(setStoredMarkdown);
  }, [storage, storageKey]);

  useEffect(() => {
    if (fetchedMarkdown !== undefined) {
      storage.setItem(storageKey, fetchedMarkdown);
    }
  }, [storage, storageKey, fetchedMarkdown]);

  return (
    fetchedMarkdown ?? storedMarkdown ?? loadBundledNotes(chapter).join('\n\n')
  );
}
