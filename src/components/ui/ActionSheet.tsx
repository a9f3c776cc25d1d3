import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  description?: string;
  icon: IconName;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Called on dismissal, and also before an action's onPress. */
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.title}
            title={action.title}
            description={action.description}
            leading={<Icon name={action.icon} />}
            hasDivider={index < actions.length - 1}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
