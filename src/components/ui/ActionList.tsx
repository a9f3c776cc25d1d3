import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface ListAction {
  title: string;
  description?: string;
  icon: IconName;
  onPress(): void;
}

/** The choices of a Sheet, one to a row. */
export function ActionList({ actions }: { actions: readonly ListAction[] }): ReactNode {
  return (
    <View>
      {actions.map(({ icon, ...action }, index) => (
        <ListRow
          key={action.title}
          leading={<Icon name={icon} />}
          hasDivider={index < actions.length - 1}
          {...action}
        />
      ))}
    </View>
  );
}
