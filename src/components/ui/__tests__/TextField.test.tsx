import { fireEvent, render, screen } from '@testing-library/react-native';

import { ColorSchemeContext } from '@/hooks/useTheme';

import { TextField } from '../TextField';

function NoteField({ colorScheme }) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <TextField label="Note" defaultValue="Saved" onChangeText={jest.fn()} />
    </ColorSchemeContext>
  );
}

test('typing leaves defaultValue unchanged, so that pinyin composition continues', () => {
  render(<NoteField colorScheme="light" />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Saved and typed');
  expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', 'Saved');
});

test('a colour scheme change makes the typed text the defaultValue', () => {
  render(<NoteField colorScheme="light" />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Saved and typed');
  screen.rerender(<NoteField colorScheme="dark" />);
  expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', 'Saved and typed');
});
