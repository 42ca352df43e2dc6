import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../tokens';

const FIELD_MARGIN = spacing.sm;

interface Viewport {
  height: number;
  scrollViewRef: RefObject<ScrollView | null>;
  scrollOffsetRef: RefObject<number>;
}

const ViewportContext = createContext<Viewport | null>(null);

/** Scrolls down until the bottom of `field` is visible, but never past its top. */
function scrollToField(field: View, { height, scrollViewRef, scrollOffsetRef }: Viewport): void {
  scrollViewRef.current?.getNativeScrollRef()?.measureInWindow((_viewportLeft, viewportTop) => {
    field.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
      const topDistance = fieldTop - viewportTop;
      const distance = Math.min(topDistance, topDistance + fieldHeight + FIELD_MARGIN - height);
      if (distance > 0) {
        scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + distance, animated: false });
      }
    });
  });
}

/** Returns the ref of a field that stays visible, with its error, while `isFocused`. */
export function useVisibleFieldRef(isFocused: boolean, error: string | undefined): Ref<View> {
  const viewport = use(ViewportContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (isFocused && viewport?.height && fieldRef.current) {
      scrollToField(fieldRef.current, viewport);
    }
  }, [isFocused, error, viewport]);

  return fieldRef;
}

/** Returns the height of the enclosing FieldScrollView, once it is known. */
export function useViewportHeight(): number | undefined {
  return use(ViewportContext)?.height || undefined;
}

export interface FieldScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

/**
 * A scroll view that keeps its focused TextField visible when the keyboard shortens it. The
 * platforms scroll at most to the input, which leaves its hint and error under the keyboard.
 */
export function FieldScrollView({ ref, ...props }: FieldScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [height, setHeight] = useState(0);
  const viewport = useMemo(() => ({ height, scrollViewRef, scrollOffsetRef }), [height]);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  return (
    <ViewportContext value={viewport}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        ref={scrollViewRef}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
      />
    </ViewportContext>
  );
}
