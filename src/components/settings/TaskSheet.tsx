import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Task } from '@/hooks/useTask';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface TaskSheetProps {
  task: Omit<Task<never, unknown>, 'startTask'>;
  title: string;
  errorTitle: string;
}

/** Shows the progress of a running task, then its error if it fails. */
export function TaskSheet({ task, title, errorTitle }: TaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (task.error) {
    return (
      <Sheet
        title={errorTitle}
        buttons={<Button variant="tonal" label={t('common.done')} onPress={task.resetTask} />}
        onClose={task.resetTask}
      >
        <Text role="alert" variant="bodySmall" color="textSecondary">
          {getErrorMessage(task.error)}
        </Text>
      </Sheet>
    );
  }
  if (!task.isRunning) return null;
  return (
    <Sheet
      title={title}
      message={t('backup.keepOpen')}
      buttons={<Button variant="tonal" label={t('common.cancel')} onPress={task.cancelTask} />}
      closesOnScrimPress={false}
      onClose={task.cancelTask}
    >
      <ProgressBar label={title} value={task.percent} max={100} />
    </Sheet>
  );
}
