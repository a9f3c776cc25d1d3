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
`;
