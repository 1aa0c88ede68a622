import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { PhotoPager } from './PhotoPager';

function renderPager(overrides = {}) {
  const props = {
    ref: createRef(),
    pageCount: 5000,
    initialIndex: 2000,
    isSwipeEnabled: true,
    renderPage: (index) => <Text>Page {index}</Text>,
    onPageChange: jest.fn(),
    ...overrides,
  };
  render(<PhotoPager {...props} />);
  return props;
}

function getNativePager() {
  return screen.UNSAFE_getByType(PagerView);
}

function selectPosition(position) {
  fireEvent(getNativePager(), 'pageSelected', { nativeEvent: { position } });
}

function setScrollState(pageScrollState) {
  fireEvent(getNativePager(), 'pageScrollStateChanged', { nativeEvent: { pageScrollState } });
}

function listNativePageIndexes() {
  return getNativePager().props.children.map(({ key }) => Number(key));
}

test('renders only the current page and its neighbours', () => {
  renderPager();

  const indexes = screen.getAllByText(/^Page/).map(({ props }) => props.children[1]);

  expect(indexes).toEqual([1999, 2000, 2001]);
});

test('creates 101 native pages for 5,000 photos', () => {
  renderPager();

  expect(listNativePageIndexes()).toHaveLength(101);
});

test.each([0, 2000, 4999])('opens at index %i', (initialIndex) => {
  renderPager({ initialIndex });

  expect(listNativePageIndexes()[getNativePager().props.initialPage]).toBe(initialIndex);
});

test('reports a native position as an index of the album', () => {
  const { onPageChange } = renderPager();

  selectPosition(51);

  expect(onPageChange).toHaveBeenCalledWith(2001);
});

test('keeps its native pages while scrolling to the last of them', () => {
  renderPager();
  setScrollState('settling');

  selectPosition(100);

  expect(listNativePageIndexes().at(-1)).toBe(2050);
});

test('centres its native pages on the last of them once scrolling stops', () => {
  renderPager();
  setScrollState('settling');
  selectPosition(100);

  setScrollState('idle');

  expect(listNativePageIndexes()[getNativePager().props.initialPage]).toBe(2050);
  expect(listNativePageIndexes().at(-1)).toBe(2100);
});

test('converts the index of showPage to a native position', () => {
  const { ref } = renderPager();
  const setPage = jest.spyOn(getNativePager().instance, 'setPageWithoutAnimation');
  setPage.mockImplementation(() => {});

  ref.current.showPage(1999);

  expect(setPage).toHaveBeenCalledWith(49);
});

test('disables native scrolling when isSwipeEnabled is false', () => {
  renderPager({ isSwipeEnabled: false });

  expect(getNativePager().props.scrollEnabled).toBe(false);
});
