import { lightColors } from '@civic/theme';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Dimensions, Keyboard, RefreshControl, ScrollView, StyleSheet, Text } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DeviceServicesContext } from '../../src/device/deviceServices';
import '../../src/i18n/i18n';
import { ActionBar } from '../../src/ui/ActionBar';
import { FormScreen } from '../../src/ui/FormScreen';
import { FullScreenModal } from '../../src/ui/FullScreenModal';
import { MediaFrame } from '../../src/ui/MediaFrame';
import { ScrollScreen } from '../../src/ui/Screen';
import { LargeHeader } from '../../src/ui/ScreenHeader';
import { Sheet } from '../../src/ui/Sheet';
import { showToast, ToastHost } from '../../src/ui/toast';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };

const content = <Text>Content</Text>;
const footer = <ActionBar>{content}</ActionBar>;

function Providers({ children }) {
  return (
    <DeviceServicesContext value={{ RefreshControl, system: { announceText: jest.fn() } }}>
      <SafeAreaInsetsContext value={INSETS}>
        <FormProvider {...useForm()}>{children}</FormProvider>
      </SafeAreaInsetsContext>
    </DeviceServicesContext>
  );
}

function renderWithInsets(element) {
  render(element, { wrapper: Providers });
}

/** Sums the margins and paddings between the content and the `side` edge of the window. */
function sumSpacing(side) {
  let spacing = 0;
  for (let node = screen.getByText('Content'); node; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const style = StyleSheet.flatten([node.props.style, node.props.contentContainerStyle]);
    spacing += (style[`padding${side}`] ?? 0) + (style[`margin${side}`] ?? 0);
  }
  return spacing;
}

describe('safe areas', () => {
  test.each([ScrollScreen, FormScreen, Sheet, MediaFrame])('%p keeps its content clear of both', (Layout) => {
    renderWithInsets(<Layout title="Title">{content}</Layout>);

    expect(sumSpacing('Top')).toBeGreaterThanOrEqual(INSETS.top);
    expect(sumSpacing('Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);
  });

  test.each([ScrollScreen, FormScreen, Sheet])('%p keeps its footer above the bottom one', (Layout) => {
    renderWithInsets(<Layout title="Title" footer={footer} />);

    expect(sumSpacing('Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);
  });
});

test.each([ScrollScreen, FormScreen])('%p scrolls to its top when scrollResetKey changes', (Layout) => {
  renderWithInsets(<Layout scrollResetKey="first" />);
  ScrollView.prototype.scrollTo.mockClear();

  screen.rerender(<Layout scrollResetKey="second" />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

describe.each([ScrollScreen, FormScreen, Sheet])('the dividers of %p', (Layout) => {
  function countDividers() {
    return screen.root.findAll(
      ({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.backgroundColor === lightColors.border,
    ).length;
  }

  beforeEach(() =>
    renderWithInsets(
      <Layout title="Title" footer={<ActionBar isPlain />}>
        {content}
      </Layout>,
    ),
  );

  test.each([
    { offset: 0, expectedCount: 0 },
    { offset: 30, expectedCount: 1 },
  ])('$expectedCount at a scroll offset of $offset', ({ offset, expectedCount }) => {
    fireEvent.scroll(screen.getByText('Content'), { nativeEvent: { contentOffset: { y: offset } } });

    expect(countDividers()).toBe(expectedCount);
  });

  test.each([
    { contentHeight: 504, expectedCount: 0 },
    { contentHeight: 700, expectedCount: 1 },
  ])(
    '$expectedCount with padded content of $contentHeight in a viewport of 500',
    ({ contentHeight, expectedCount }) => {
      fireEvent(screen.getByText('Content'), 'layout', { nativeEvent: { layout: { height: 500 } } });
      fireEvent(screen.getByText('Content'), 'contentSizeChange', 390, contentHeight);

      expect(countDividers()).toBe(expectedCount);
    },
  );
});

test('a toast that is already shown moves below a tall header', () => {
  renderWithInsets(
    <>
      <LargeHeader title="Title" subtitle="Subtitle" />
      <ToastHost />
    </>,
  );
  act(() => showToast('success', 'Content'));

  fireEvent(screen.getByText('Subtitle'), 'layout', { nativeEvent: { layout: { height: 96 } } });

  expect(sumSpacing('Top')).toBe(96);
});

describe('the keyboard', () => {
  test.each([
    { windowFraction: 0.15, isRaised: true },
    { windowFraction: 0.4, isRaised: false },
  ])('raises a footer that fills $windowFraction of the window: $isRaised', ({ windowFraction, isRaised }) => {
    renderWithInsets(<FormScreen footer={footer} />);
    const layout = { height: Dimensions.get('window').height * windowFraction };

    fireEvent(screen.getByText('Content'), 'layout', { nativeEvent: { layout } });

    const stickyView = screen.UNSAFE_getAllByType(KeyboardStickyView).find(({ props }) => props.offset);
    expect(stickyView.props.enabled).toBe(isRaised);
  });

  test.each([Sheet, FullScreenModal])('closes when %p opens', (Layout) => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    renderWithInsets(<Layout title="Title" />);

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
