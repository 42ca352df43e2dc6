import { type RefObject, use, useEffect, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';
import { ThreadLanguageContext } from '../ai/ThreadTranslation';

/** The height of the screen's header and footer, plus the first lines of a message. */
const RESERVED_HEIGHT = 330;
/** Keeps the row above the message in view, as a hint that the thread starts earlier. */
const LEADING_MARGIN = 56;

interface MessageScrolling {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the message to read first, which must be a direct child of the scroll view. */
  handleTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the message to read first, when the thread opens and when a language is chosen. */
export function useMessageScrolling(): MessageScrolling {
  const language = use(ThreadLanguageContext);
  const { height: windowHeight } = useWindowDimensions();
  const ref = useRef<ScrollView>(null);
  const targetOffset = useRef(0);
  const wasTouched = useRef(false);

  useEffect(() => {
    if (language) {
      ref.current?.scrollTo({ y: targetOffset.current - LEADING_MARGIN });
    }
  }, [language]);

  return {
    scrollViewProps: {
      ref,
      onTouchStart() {
        wasTouched.current = true;
      },
    },
    // Scrolling stops at the content's end, so it repeats as the body gets its height.
    handleTargetLayout({ nativeEvent: { layout } }) {
      targetOffset.current = layout.y;
      if (!wasTouched.current && layout.y > windowHeight - RESERVED_HEIGHT) {
        ref.current?.scrollTo({ y: layout.y - LEADING_MARGIN, animated: false });
      }
    },
  };
}
