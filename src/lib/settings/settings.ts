import { z } from 'zod';

import type { SqlExecutor } from '@/services/sqlConnection';

import { LANGUAGES } from '../catalogue/schemas/primitives';

const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).default('system'),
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
