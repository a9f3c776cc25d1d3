import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/sqlConnection';

import type { Lesson } from '../catalogue/schemas/lesson';
import { ensureCourseProgress, markCourseOpened } from './courseProgress';
import { EMPTY_LESSON_INPUT, type LessonInput, type LessonRecord } from './lessonRecord';

type JsonField = 'answers' | 'selfChecks' | 'pageStates';
type LessonRecordRow = Omit<LessonRecord, JsonField> & Record<JsonField, string>;

const SELECT_RECORDS = `
  SELECT id, lesson_id AS lessonId, step_id AS stepId, answers, reflection, self_checks AS selfChecks,
         page_states AS pageStates, status, completed_at AS completedAt, updated_at AS updatedAt
  FROM lesson_records`;

function parseRow(row: LessonRecordRow): LessonRecord {
  return {
    ...row,
    answers: JSON.parse(row.answers),
    selfChecks: JSON.parse(row.selfChecks),
    pageStates: JSON.parse(row.pageStates),
  };
}

export async function findLessonRecord(executor: SqlExecutor, lessonId: string): Promise<LessonRecord | null> {
  const [row] = await executor.getRows<LessonRecordRow>(`${SELECT_RECORDS} WHERE lesson_id = ?`, [lessonId]);
  return row ? parseRow(row) : null;
}

/** Returns every record, most recently updated first. */
export async function listLessonRecords(executor: SqlExecutor): Promise<LessonRecord[]> {
  const rows = await executor.getRows<LessonRecordRow>(`${SELECT_RECORDS} ORDER BY updated_at DESC, lesson_id`);
  return rows.map(parseRow);
}

async function upsertRecord(executor: SqlExecutor, lesson: Lesson, record: LessonRecord): Promise<void> {
  await executor.runStatement(
    `INSERT INTO lesson_records (id, lesson_id, course_id, course_version, day, step_id, answers, reflection,
                                 self_checks, page_states, status, completed_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       step_id = excluded.step_id, answers = excluded.answers, reflection = excluded.reflection,
       self_checks = excluded.self_checks, page_states = excluded.page_states, status = excluded.status,
       completed_at = excluded.completed_at, updated_at = excluded.updated_at`,
    [
      record.id,
      lesson.id,
      lesson.courseId,
      lesson.courseVersion,
      lesson.day,
      record.stepId,
      JSON.stringify(record.answers),
      record.reflection,
      JSON.stringify(record.selfChecks),
      JSON.stringify(record.pageStates),
      record.status,
      record.completedAt,
      record.updatedAt,
    ],
  );
}

/**
 * Merges `changes` into the lesson's record, creating it if necessary, and returns the stored record.
 * A change of stepId comes from the player and counts as opening the course; other edits leave a paused course paused.
 */
export function saveLessonRecord(
  { database, clock, createUuid }: Pick<Services, 'database' | 'clock' | 'createUuid'>,
  lesson: Lesson,
  changes: Partial<LessonInput>,
): Promise<LessonRecord> {
  return database.runTransaction(async (transaction) => {
    const timestamp = clock.getCurrentTime().toISOString();
    const storedRecord = await findLessonRecord(transaction, lesson.id);
    const record: LessonRecord = {
      ...(storedRecord ?? { ...EMPTY_LESSON_INPUT, id: createUuid(), lessonId: lesson.id }),
      ...changes,
      completedAt: storedRecord?.completedAt ?? (changes.status === 'completed' ? timestamp : null),
      updatedAt: timestamp,
    };
    await ensureCourseProgress(transaction, lesson, timestamp);
    if ('stepId' in changes) await markCourseOpened(transaction, lesson, timestamp);
    await upsertRecord(transaction, lesson, record);
    return record;
  });
}
