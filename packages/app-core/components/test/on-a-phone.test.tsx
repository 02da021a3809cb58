import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../button';
import { Loading } from '../loading';
import { Notice } from '../notice';
import { TextField } from '../text-field';

test.each(['disabled', 'busy'])('a button that is no longer %s tells Android so', (state) => {
  render(<Button label="Save" {...{ [state]: true }} />);
  screen.rerender(<Button label="Save" />);
  expect(screen.getByRole('button').props.accessibilityState).toMatchObject({
    disabled: false,
    busy: false,
  });
});

test('a screen reader hears a notice and a field’s error, once each', () => {
  const form = (error) => (
    <>
      <Notice kind="error" message="Not saved." />
      <TextField label="Time" error={error} />
    </>
  );
  render(form(undefined));
  screen.rerender(form('Type a time.'));
  screen.rerender(form('Type a time.'));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Not saved.'],
    ['Type a time.'],
  ]);
});

test('a screen reader can find what is loading', () => {
  render(<Loading label="Drawing your card" />);
  expect(screen.getByRole('progressbar', { name: 'Drawing your card' })).toBeOnTheScreen();
});
