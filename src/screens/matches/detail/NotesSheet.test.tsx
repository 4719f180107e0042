import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { pressButton } from '../../../../tests/support/app';
import { lightTheme } from '../../../theme/themes';
import { NotesSheet } from './NotesSheet';

test('saving unedited notes does not overwrite notes changed by a sync', async () => {
  const onSave = jest.fn();
  const onClose = jest.fn();
  const createSheet = (notes) => (
    <SafeAreaProvider>
      <ThemeProvider theme={lightTheme}>
        <NotesSheet notes={notes} onSave={onSave} onClose={onClose} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
  render(createSheet('Old notes'));
  screen.rerender(createSheet('Notes from another device'));

  await pressButton('Save notes');

  expect(onClose).toHaveBeenCalled();
  expect(onSave).not.toHaveBeenCalled();
});
