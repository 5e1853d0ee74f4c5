import { renderHook } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { sizes } from '../theme';
import { useFieldInView } from './useFieldInView';

const CONTENT_HEIGHT = 700;
const KEYBOARD_MS = 400;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** As on iOS, a new height is told at once but reached with the keyboard, and a scroll stops at the end. */
function renderPage() {
  const content = {};
  const field = {
    measureLayout: (parent, answer) => parent === content && answer(0, 400, 280, 100),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const page = {
    height: CONTENT_HEIGHT,
    offset: 0,
    getInnerViewRef: () => content,
    scrollTo: ({ y }) => (page.offset = Math.min(y, CONTENT_HEIGHT - page.height)),
  };
  const { ref, onLayout } = renderHook(() => useFieldInView()).result.current;
  ref.current = page;

  function resize(height) {
    setTimeout(() => (page.height = height), KEYBOARD_MS);
    onLayout({ nativeEvent: { layout: { height } } });
    jest.runAllTimers();
  }
  resize(CONTENT_HEIGHT);
  return { page, resize };
}

test('on iOS alone, a page that the keyboard shrinks scrolls to the field that it hid', () => {
  const { page, resize } = renderPage();

  resize(300);

  expect(page.offset).toBe(Platform.OS === 'ios' ? 200 + sizes.touch : 0);
});

test('a page stays where it is when its field is still in view, or when it grows', () => {
  const { page, resize } = renderPage();
  resize(600);
  expect(page.offset).toBe(0);

  resize(300);
  page.offset = 0;
  resize(400);

  expect(page.offset).toBe(0);
});
