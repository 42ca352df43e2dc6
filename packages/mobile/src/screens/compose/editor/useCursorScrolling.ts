import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

const CURSOR_MARGIN = 48;

interface CursorScrolling {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  handleEditorLayout: (event: LayoutChangeEvent) => void;
  revealCursor: (cursorOffset: number) => void;
  /** Scrolls to a view whose parent starts directly below the editor. */
  revealBelowEditor: (event: LayoutChangeEvent) => void;
}

/** Keeps the editor's cursor above the keyboard. A scroll view does so only for native inputs. */
export function useCursorScrolling(): CursorScrolling {
  const ref = useRef<ScrollView>(null);
  const layout = useRef({
    scrollOffset: 0,
    viewportHeight: 0,
    editorTop: 0,
    editorHeight: 0,
    cursorOffset: 0,
  }).current;

  function scrollToCursor(): void {
    const isEditorFocused = layout.cursorOffset > 0;
    const y = layout.editorTop + layout.cursorOffset + CURSOR_MARGIN - layout.viewportHeight;
    if (isEditorFocused && y > layout.scrollOffset) {
      ref.current?.scrollTo({ y, animated: false });
    }
  }

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: 32,
      onScroll(event) {
        layout.scrollOffset = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        layout.viewportHeight = event.nativeEvent.layout.height;
        scrollToCursor();
      },
    },
    handleEditorLayout(event) {
      layout.editorTop = event.nativeEvent.layout.y;
      layout.editorHeight = event.nativeEvent.layout.height;
      scrollToCursor();
    },
    revealBelowEditor({ nativeEvent: { layout: view } }) {
      const top = layout.editorTop + layout.editorHeight + view.y;
      const y = Math.min(top, top + view.height + CURSOR_MARGIN - layout.viewportHeight);
      if (y > layout.scrollOffset) {
        ref.current?.scrollTo({ y });
      }
    },
    revealCursor(cursorOffset) {
      layout.cursorOffset = cursorOffset;
      scrollToCursor();
    },
  };
}
