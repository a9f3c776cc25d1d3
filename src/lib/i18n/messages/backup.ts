export const backup = {
  section: { en: 'Backup', zh: '备份' },
  explanation: {
    en: 'Linger has no cloud. A backup file holds your journal, records and works, and moves them to a new device.',
    zh: '留意没有云端。备份文件里有你的手账、学习记录和作品，换设备时也靠它带走。',
  },
  backUpNow: { en: 'Backup now', zh: '立即备份' },
  estimatedSize: { en: 'About {{size}}', zh: '约 {{size}}' },
  lastBackup: { en: 'Last backup {{date}}', zh: '上次备份于 {{date}}' },
  neverBackedUp: { en: 'No backup yet', zh: '还没有备份过' },
  restore: { en: 'Restore from backup', zh: '从备份恢复' },
  reminder: { en: 'Some entries aren’t backed up yet', zh: '有些手账还没有备份' },
  reminderAction: { en: 'Back up', zh: '去备份' },
  dismissReminder: { en: 'Dismiss backup reminder', zh: '关闭备份提醒' },
  creating: { en: 'Making your backup', zh: '正在备份' },
  verifying: { en: 'Checking the backup', zh: '正在检查备份' },
  restoring: { en: 'Restoring', zh: '正在恢复' },
  notCreated: { en: 'No backup was made', zh: '没有完成备份' },
  notRestored: { en: 'Nothing was restored', zh: '没有恢复' },
  keepOpen: { en: 'Keep Linger open until this finishes.', zh: '完成之前，请不要离开留意。' },
  confirmSavedTitle: { en: 'Did you save the file?', zh: '文件存好了吗？' },
  confirmSavedMessage: {
    en: 'It counts as a backup once it is somewhere safe, ideally off this device.',
    zh: '存到安全的地方才算备份完成，最好是在这台设备之外。',
  },
  missingFiles_one: {
    en: '{{count}} image file was already missing from this device. Everything else is included.',
    zh: '有 {{count}} 个图片文件在这台设备上已经丢失，其余内容都已包含。',
  },
  missingFiles_other: {
    en: '{{count}} image files were already missing from this device. Everything else is included.',
    zh: '有 {{count}} 个图片文件在这台设备上已经丢失，其余内容都已包含。',
  },
  saved: { en: 'Yes, I saved it', zh: '存好了' },
  shareAgain: { en: 'Share it again', zh: '再分享一次' },
  replaceTitle: { en: 'Replace with this backup?', zh: '用这份备份替换？' },
  replaceMessage: {
    en: 'The backup of {{date}} is intact. Restoring it replaces everything you have here, drafts too. Your purchases stay as they are.',
    zh: '{{date}} 的备份完好。恢复后，这里现有的内容（包括草稿）都会被替换，已购项目不受影响。',
  },
  currentColumn: { en: 'Here now', zh: '现有' },
  backupColumn: { en: 'In backup', zh: '备份中' },
  countRow: {
    en: '{{name}}: {{current}} here now, {{restored}} in the backup',
    zh: '{{name}}：现有 {{current}}，备份中 {{restored}}',
  },
  entries: { en: 'Journal entries', zh: '手账' },
  records: { en: 'Lesson records', zh: '学习记录' },
  works: { en: 'Works', zh: '作品' },
  backUpFirst: { en: 'Back up what’s here first', zh: '先备份现有内容' },
  replace: { en: 'Replace', zh: '替换' },
  restored: { en: 'Your backup is restored.', zh: '备份已恢复。' },
  newerVersionError: {
    en: 'Backup is from a newer app version. Update Linger to restore it. Nothing was changed.',
    zh: '备份来自更新版本的应用。请先更新留意再恢复，现有内容没有改动。',
  },
  notBackupError: {
    en: 'That file isn’t a Linger backup. Look for one named “Linger-backup”. Nothing was changed.',
    zh: '这不是留意的备份文件，请找名字里带“Linger-backup”的那个。现有内容没有改动。',
  },
  corruptError: {
    en: 'The backup is incomplete or damaged. Try copying or downloading it again. Nothing was changed.',
    zh: '备份不完整或已损坏，请重新拷贝或下载。现有内容没有改动。',
  },
  missingMediaError: {
    en: 'A photo is missing from the backup. Try another copy. Nothing was changed.',
    zh: '备份里少了照片，请换一份试试。现有内容没有改动。',
  },
  alteredMediaError: {
    en: 'A photo in the backup has been altered or damaged. Try another copy. Nothing was changed.',
    zh: '备份里有照片被改动或损坏了，请换一份试试。现有内容没有改动。',
  },
  countMismatchError: {
    en: 'The backup doesn’t hold as many items as it lists. Try another copy. Nothing was changed.',
    zh: '备份里的条目数量与清单不符，请换一份试试。现有内容没有改动。',
  },
  invalidRowError: {
    en: 'An item in the backup can’t be read. Try another copy. Nothing was changed.',
    zh: '备份里有条目无法读取，请换一份试试。现有内容没有改动。',
  },
  unsafePathError: {
    en: 'The backup points to files outside its own photos, so it wasn’t opened. Nothing was changed.',
    zh: '这份备份指向了照片目录之外的文件，因此没有打开。现有内容没有改动。',
  },
  tooLargeError: {
    en: 'The file is beyond the limit of 200,000 files or 256 MB of notes. Nothing was changed.',
    zh: '文件超出了上限（20 万个文件或 256 MB 的文字记录）。现有内容没有改动。',
  },
  exportFailedError: {
    en: 'The backup didn’t pass its check, so it wasn’t shared. Your data is unchanged. Please try again.',
    zh: '备份没有通过校验，因此没有分享。你的内容没有改动，请再试一次。',
  },
  cancelledError: { en: 'Cancelled. Nothing was changed.', zh: '已取消，内容没有改动。' },
} as const;
