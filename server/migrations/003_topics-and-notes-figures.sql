-- Up Migration

-- Loading the content, which follows every migration run, fills these columns.
ALTER TABLE chapters
  -- [{id, name}]
  ALTER COLUMN topics TYPE jsonb USING '[]',
  ADD COLUMN is_non_verbal boolean NOT NULL DEFAULT false,
  -- [{blockIndex, svg, description, caption}]
  ADD COLUMN notes_figures jsonb NOT NULL DEFAULT '[]';

-- Down Migration

ALTER TABLE chapters
  ALTER COLUMN topics TYPE text[] USING '{}',
  DROP COLUMN is_non_verbal,
  DROP COLUMN notes_figures;
