import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

export async function performAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}
