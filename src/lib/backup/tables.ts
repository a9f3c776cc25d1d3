import { z } from 'zod';

import type { SqlValue } from '@/services/sqlConnection';

import { cropSchema } from '../catalogue/schemas/primitives';
import { EFFECTS } from '../journal/effects';
import { getSearchColumns } from '../journal/entryRepository';
import { STAMP_FORMATS } from '../journal/stampFormat';
import { lessonInputSchema } from '../progress/lessonRecord';

export type Row = Record<string, SqlValue>;

export interface BackupTable {
  name: string;
  /** The exported columns. One whose name ends in "path" holds a media path. */
  columns: Record<string, z.ZodType<SqlValue>>;
  uniqueKeys: string[][];
  foreignKeys?: { columns: string[]; parentTable: string; parentColumns: string[] }[];
  /** Computes the columns that are not exported. */
  getDerivedColumns?(row: Row): Row;
}

/** Returns the schema of a TEXT column that holds JSON of valueSchema. */
function createJsonColumn(valueSchema: z.ZodType): z.ZodString {
  return z.string().superRefine((json, context) => {
    try {
      valueSchema.parse(JSON.parse(json));
    } catch (error) {
      context.addIssue(String(error));
    }
  });
}

const text = z.string();
const id = z.guid();
const flag = z.literal([0, 1]);
const timestamp = z.iso.datetime();
const positiveInteger = z.int().positive();

const journalColumns = {
  id,
  original_path: text,
  original_thumbnail_path: text,
  original_width: positiveInteger,
  original_height: positiveInteger,
  format: z.enum(STAMP_FORMATS),
  crop: createJsonColumn(cropSchema),
  effect: z.enum(EFFECTS),
  note: text,
  tags: createJsonColumn(z.array(text)),
  favourite: flag,
  source_case_id: text.nullable(),
  local_date: z.iso.date(),
  created_at: timestamp,
};

const photoColumns = {
  position: z.int().nonnegative(),
  path: text,
  thumbnail_path: text,
  width: positiveInteger,
  height: positiveInteger,
  journal_entry_id: id.nullable(),
};

const COURSE_KEY = ['course_id', 'course_version'];
const RECORD_FOREIGN_KEY = { columns: ['lesson_record_id'], parentTable: 'lesson_records', parentColumns: ['id'] };

/** The tables in a backup, parents first. Settings and entitlements belong to the device and are left out. */
export const BACKUP_TABLES: BackupTable[] = [
  {
    name: 'course_progress',
    columns: {
      course_id: text,
      course_version: positiveInteger,
      is_paused: flag,
      started_at: timestamp,
      last_opened_at: timestamp,
    },
    uniqueKeys: [COURSE_KEY],
  },
  {
    name: 'lesson_records',
    columns: {
      id,
      lesson_id: text,
      course_id: text,
      course_version: positiveInteger,
      day: positiveInteger,
      step_id: lessonInputSchema.shape.stepId,
      answers: createJsonColumn(lessonInputSchema.shape.answers),
      reflection: lessonInputSchema.shape.reflection,
      self_checks: createJsonColumn(lessonInputSchema.shape.selfChecks),
      page_states: createJsonColumn(lessonInputSchema.shape.pageStates),
      status: lessonInputSchema.shape.status,
      completed_at: timestamp.nullable(),
      updated_at: timestamp,
    },
    uniqueKeys: [['id'], ['lesson_id']],
    foreignKeys: [{ columns: COURSE_KEY, parentTable: 'course_progress', parentColumns: COURSE_KEY }],
  },
  {
    name: 'lesson_photos',
    columns: { id, lesson_record_id: id, ...photoColumns, created_at: timestamp },
    uniqueKeys: [['id'], ['lesson_record_id', 'position']],
    foreignKeys: [RECORD_FOREIGN_KEY],
  },
  {
    name: 'journal_entries',
    columns: {
      ...journalColumns,
      rendered_path: text,
      rendered_thumbnail_path: text,
      rendered_width: positiveInteger,
      rendered_height: positiveInteger,
      updated_at: timestamp,
    },
    uniqueKeys: [['id']],
    getDerivedColumns: (row) => getSearchColumns({ note: String(row.note), tags: JSON.parse(String(row.tags)) }),
  },
  { name: 'journal_drafts', columns: { ...journalColumns, tag_input: text }, uniqueKeys: [['id']] },
  {
    name: 'works',
    columns: { id, lesson_record_id: id, title: text, draft_caption: text, created_at: timestamp },
    uniqueKeys: [['id'], ['lesson_record_id']],
    foreignKeys: [RECORD_FOREIGN_KEY],
  },
  {
    name: 'work_versions',
    columns: { id, work_id: id, number: positiveInteger, caption: text, created_at: timestamp },
    uniqueKeys: [['id'], ['work_id', 'number']],
    foreignKeys: [{ columns: ['work_id'], parentTable: 'works', parentColumns: ['id'] }],
  },
  {
    name: 'work_images',
    columns: { work_id: id, version_id: id.nullable(), ...photoColumns },
    uniqueKeys: [
      ['work_id', 'version_id', 'position'],
      ['work_id', 'version_id', 'path'],
    ],
    foreignKeys: [
      { columns: ['work_id'], parentTable: 'works', parentColumns: ['id'] },
      { columns: ['version_id'], parentTable: 'work_versions', parentColumns: ['id'] },
    ],
  },
];
