import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

/** Room for a field's label above it, or for its error below. */
const REVEAL_MARGIN = 48;

/** Scrolls the nearest ScrollArea until `view` is visible. */
export const RevealContext = createContext<((view: HostInstance) => void) | undefined>(undefined);

/** A scroll view that keeps the focused field visible, which only a browser does by itself. */
export function ScrollArea({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback((view: HostInstance) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + REVEAL_MARGIN - viewport.height;
      const maxOffset = Math.max(0, top - REVEAL_MARGIN);
      scrollViewRef.current?.scrollTo({
        y: Math.min(Math.max(viewport.offset, minOffset), maxOffset),
      });
    });
  }, []);

  // The keyboard changes the height.
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    const focusedInput = Platform.OS !== 'web' && TextInput.State.currentlyFocusedInput();
    if (focusedInput) revealView(focusedInput);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
