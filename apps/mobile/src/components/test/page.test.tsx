import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { Page } from '../screen';

test('on iOS, a page that the keyboard shortens scrolls to the field if it is hidden', () => {
  const field = { measureLayout: (_page, report) => report(16, 600, 300, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<Page>{null}</Page>);
  const page = screen.UNSAFE_getByType(ScrollView);
  const resize = (height) => fireEvent(page, 'layout', { nativeEvent: { layout: { height } } });

  resize(760);
  resize(400);
  fireEvent.scroll(page, { nativeEvent: { contentOffset: { y: 350 } } });
  resize(400);

  expect(page.instance.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 328 }]] : []);
});
