import { z } from 'zod';

import type { SqlExecutor } from '@/services/sqlConnection';

import { LANGUAGES } from '../catalogue/schemas/primitives';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

const settingsSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES).default('system'),
  lastBackupAt: z.string().nullable().default(null),
  backupReminderDismissedAt: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.getRows<{ key: string; value: string }>('SELECT key, value FROM settings');
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

export async function saveSetting<Key extends keyof Settings>(
  executor: SqlExecutor,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  await executor.runStatement(
    'INSERT INTO settings (key, value) VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value',
    [key, JSON.stringify(value)],
  );
}
