import '@/locales';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button, Sheet } from '@/components/ui';
import { Overlay } from '@/components/ui/Overlay';
import { backInSheet } from '../../../test/app/overlay';
import { DialogProvider, useDialog } from './DialogContext';

const onAnswer = jest.fn();
const onClose = jest.fn();

function Page({ open }) {
  const dialog = useDialog();
  const ask = async () => onAnswer(await dialog.confirm({ title: 'Give it back?', confirmLabel: 'Yes' }));
  return (
    <Sheet visible={open} title="Job" onClose={onClose}>
      <Button label="Give back" onPress={ask} />
    </Sheet>
  );
}

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
    <DialogProvider>{children}</DialogProvider>
  </SafeAreaInsetsContext>
);

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const goBack = () => act(async () => backInSheet());

beforeEach(async () => {
  jest.clearAllMocks();
  render(<Page open />, { wrapper });
  await press('Give back');
});

test('a dialog shows inside the open sheet, and outlives it', async () => {
  expect(within(screen.UNSAFE_getByType(Overlay)).getByText('Give it back?')).toBeVisible();
  screen.rerender(<Page open={false} />);
  await press('Yes');
  expect(onAnswer.mock.calls).toEqual([[true]]);
});

test('going back declines the dialog first, then closes the sheet', async () => {
  await goBack();
  expect(onAnswer.mock.calls).toEqual([[false]]);
  expect(onClose).not.toHaveBeenCalled();
  await goBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});
