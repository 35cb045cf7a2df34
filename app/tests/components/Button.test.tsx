import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { ThemeProvider } from '../../theme/ThemeProvider';

async function pressButton(props) {
  const onPress = jest.fn();
  await renderAsync(<Button label="Submit" onPress={onPress} {...props} />, {
    wrapper: ThemeProvider,
  });
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));
  return onPress;
}

test('a press calls the handler once', async () => {
  expect(await pressButton({})).toHaveBeenCalledTimes(1);
});

test.each(['disabled', 'isBusy', 'isLocked'])('%s ignores a press', async (propName) => {
  expect(await pressButton({ [propName]: true })).not.toHaveBeenCalled();
});

test('the label gets native font metrics in points', async () => {
  await pressButton({});
  expect(screen.getByText('Submit')).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});
