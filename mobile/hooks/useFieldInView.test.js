import { renderHook } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { sizes } from '../theme';
import { useFieldInView } from './useFieldInView';

afterEach(() => jest.restoreAllMocks());

test('on iOS alone, a page that the keyboard shrinks scrolls to the field that it hid', () => {
  const content = {};
  const field = {
    measureLayout: (parent, answer) => parent === content && answer(0, 400, 280, 100),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const page = { getInnerViewRef: () => content, scrollTo: jest.fn() };
  const { ref, onLayout } = renderHook(() => useFieldInView()).result.current;
  ref.current = page;

  for (const height of [700, 600, 300, 400]) onLayout({ nativeEvent: { layout: { height } } });

  const scrolls = Platform.OS === 'ios' ? [[{ y: 200 + sizes.touch }]] : [];
  expect(page.scrollTo.mock.calls).toEqual(scrolls);
});
