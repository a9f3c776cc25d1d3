/** Database version 1. Timestamps are ISO 8601 in UTC. */
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL -- JSON
) STRICT;

CREATE TABLE entitlements (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  active INTEGER NOT NULL,
  expires_at TEXT,
  last_verified_at TEXT NOT NULL
) STRICT;

CREATE TABLE course_progress (
  course_id TEXT NOT NULL,
  course_version INTEGER NOT NULL,
  is_paused INTEGER NOT NULL,
  started_at TEXT NOT NULL,
  last_opened_at TEXT NOT NULL,
  PRIMARY KEY (course_id, course_version)
) STRICT;

CREATE TABLE lesson_records (
  id TEXT PRIMARY KEY,
  lesson_id TEXT NOT NULL UNIQUE,
  course_id TEXT NOT NULL,
  course_version INTEGER NOT NULL,
  day INTEGER NOT NULL,
  step_id TEXT,
  answers TEXT NOT NULL, -- JSON
  reflection TEXT,
  self_checks TEXT NOT NULL, -- JSON
  page_states TEXT NOT NULL, -- JSON
  status TEXT NOT NULL,
  completed_at TEXT,
  updated_at TEXT NOT NULL,
  FOREIGN KEY (course_id, course_version) REFERENCES course_progress (course_id, course_version)
) STRICT;

CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  search_text TEXT NOT NULL, -- derived from note and tags
  tag_keys TEXT NOT NULL, -- derived from tags
  original_path TEXT NOT NULL,
  original_thumbnail_path TEXT NOT NULL,
  original_width INTEGER NOT NULL,
  original_height INTEGER NOT NULL,
  format TEXT NOT NULL,
  crop TEXT NOT NULL, -- JSON
  effect TEXT NOT NULL,
  note TEXT NOT NULL,
  tags TEXT NOT NULL, -- JSON
  favourite INTEGER NOT NULL,
  source_case_id TEXT,
  local_date TEXT NOT NULL, -- YYYY-MM-DD in the time zone of created_at
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  rendered_path TEXT NOT NULL,
  rendered_thumbnail_path TEXT NOT NULL,
  rendered_width INTEGER NOT NULL,
  rendered_height INTEGER NOT NULL
) STRICT;
CREATE INDEX journal_entries_created_at ON journal_entries (created_at, id);
CREATE INDEX journal_entries_favourite ON journal_entries (favourite, created_at, id);
CREATE INDEX journal_entries_source_case_id ON journal_entries (source_case_id, created_at, id);

-- A draft has the id of the entry that it will create or that it edits.
CREATE TABLE journal_drafts (
  id TEXT PRIMARY KEY,
  original_path TEXT NOT NULL,
  original_thumbnail_path TEXT NOT NULL,
  original_width INTEGER NOT NULL,
  original_height INTEGER NOT NULL,
  format TEXT NOT NULL,
  crop TEXT NOT NULL, -- JSON
  effect TEXT NOT NULL,
  note TEXT NOT NULL,
  tags TEXT NOT NULL, -- JSON
  favourite INTEGER NOT NULL,
  source_case_id TEXT,
  local_date TEXT NOT NULL, -- YYYY-MM-DD in the time zone of created_at
  created_at TEXT NOT NULL,
  tag_input TEXT NOT NULL
) STRICT;

CREATE TABLE lesson_photos (
  id TEXT PRIMARY KEY,
  lesson_record_id TEXT NOT NULL REFERENCES lesson_records (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  path TEXT NOT NULL,
  thumbnail_path TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  journal_entry_id TEXT, -- the entry may have been deleted
  created_at TEXT NOT NULL,
  UNIQUE (lesson_record_id, position)
) STRICT;

CREATE TABLE works (
  id TEXT PRIMARY KEY,
  lesson_record_id TEXT NOT NULL UNIQUE REFERENCES lesson_records (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  draft_caption TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE work_versions (
  id TEXT PRIMARY KEY,
  work_id TEXT NOT NULL REFERENCES works (id) ON DELETE CASCADE,
  number INTEGER NOT NULL, -- the highest is the current version
  caption TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (work_id, number)
) STRICT;

CREATE TABLE work_images (
  work_id TEXT NOT NULL REFERENCES works (id) ON DELETE CASCADE,
  version_id TEXT REFERENCES work_versions (id) ON DELETE CASCADE, -- NULL for the draft
  position INTEGER NOT NULL,
  path TEXT NOT NULL,
  thumbnail_path TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  journal_entry_id TEXT -- the entry may have been deleted
) STRICT;
CREATE INDEX work_images_version_id ON work_images (version_id, work_id, position);

-- Every column in media_references has an index, so that looking up a path scans no table.
CREATE INDEX journal_entries_original_path ON journal_entries (original_path);
CREATE INDEX journal_entries_original_thumbnail_path ON journal_entries (original_thumbnail_path);
CREATE INDEX journal_entries_rendered_path ON journal_entries (rendered_path);
CREATE INDEX journal_entries_rendered_thumbnail_path ON journal_entries (rendered_thumbnail_path);
CREATE INDEX journal_drafts_original_path ON journal_drafts (original_path);
CREATE INDEX journal_drafts_original_thumbnail_path ON journal_drafts (original_thumbnail_path);
CREATE INDEX lesson_photos_path ON lesson_photos (path);
CREATE INDEX lesson_photos_thumbnail_path ON lesson_photos (thumbnail_path);
CREATE INDEX work_images_path ON work_images (path);
CREATE INDEX work_images_thumbnail_path ON work_images (thumbnail_path);

CREATE VIEW media_references (path) AS
  SELECT original_path FROM journal_entries
  UNION ALL SELECT original_thumbnail_path FROM journal_entries
  UNION ALL SELECT rendered_path FROM journal_entries
  UNION ALL SELECT rendered_thumbnail_path FROM journal_entries
  UNION ALL SELECT original_path FROM journal_drafts
  UNION ALL SELECT original_thumbnail_path FROM journal_drafts
  UNION ALL SELECT path FROM lesson_photos
  UNION ALL SELECT thumbnail_path FROM lesson_photos
  UNION ALL SELECT path FROM work_images
  UNION ALL SELECT thumbnail_path FROM work_images;
`;
