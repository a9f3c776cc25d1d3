import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenTitle } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/hooks/useTheme';

import { DEV_ACTIONS, type DevActionName } from '../actions';
import { FAULT_LABELS, setFault, type Fault, type Faults } from '../faults';

interface DevMenuProps {
  faults: Faults;
  onRunAction(name: DevActionName): void;
  onClose(): void;
}

export function DevMenu({ faults, onRunAction, onClose }: DevMenuProps): ReactNode {
  const { colors } = useTheme();
  const [activeFaults, setActiveFaults] = useState(new Set(faults));

  function toggleFault(fault: Fault): void {
    setFault(faults, fault, !faults.has(fault));
    setActiveFaults(new Set(faults));
  }

  return (
    <Modal presentationStyle="pageSheet" onRequestClose={onClose}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={{ padding: spacing.lg, gap: spacing.lg }}
      >
        <ScreenTitle title="Dev menu">
          <IconButton icon="x" label="Close" onPress={onClose} />
        </ScreenTitle>
        <Section title="Seeds and events">
          <View>
            {(Object.keys(DEV_ACTIONS) as DevActionName[]).map((name) => (
              <ListRow key={name} title={DEV_ACTIONS[name].label} onPress={() => onRunAction(name)} />
            ))}
          </View>
        </Section>
        <Section title="Faults">
          {(Object.keys(FAULT_LABELS) as Fault[]).map((fault) => (
            <ChoiceCard
              key={fault}
              role="checkbox"
              label={FAULT_LABELS[fault]}
              isSelected={activeFaults.has(fault)}
              onPress={() => toggleFault(fault)}
            />
          ))}
        </Section>
      </ScrollView>
    </Modal>
  );
}
