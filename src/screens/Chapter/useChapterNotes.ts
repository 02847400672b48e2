import { useEffect, useMemo, useState } from 'react';
import * as v from 'valibot';

import { useGetChapterNotesQuery } from '../../api';
import type { Chapter } from '../../catalog/chapters';
import { loadBundledNotes, type Notes } from '../../catalog/notes';
import { useServices } from '../../hooks/useServices';
import { getNotesStorageKey } from '../../store/cache/responseCache';

const storedNotesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    markdownBlocks: v.array(v.string()),
    figures: v.array(
      v.object({
        blockIndex: v.number(),
        svg: v.string(),
        description: v.string(),
        caption: v.string(),
      }),
    ),
  }),
);

/** The server's latest notes, else the copy last fetched, else the bundled ones. */
export function useChapterNotes(chapter: Chapter): Notes {
  const { storage, figureFiles } = useServices();
  const storageKey = getNotesStorageKey(chapter.id);
  const [storedNotes, setStoredNotes] = useState<Notes>();
  const fetchedNotes = useGetChapterNotesQuery({ id: chapter.id }).currentData;

  useEffect(() => {
    storage.getItem(storageKey).then(text => {
      const { success, output } = v.safeParse(storedNotesSchema, text);
      setStoredNotes(success ? output : undefined);
    });
  }, [storage, storageKey]);

  useEffect(() => {
    if (fetchedNotes) {
      storage.setItem(storageKey, JSON.stringify(fetchedNotes));
    }
  }, [storage, storageKey, fetchedNotes]);

  return useMemo(
    () =>
      fetchedNotes ??
      storedNotes ??
      loadBundledNotes(chapter, figureFiles.readSvg),
    [fetchedNotes, storedNotes, chapter, figureFiles],
  );
}
