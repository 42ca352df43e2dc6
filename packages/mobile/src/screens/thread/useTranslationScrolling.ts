import { type RefObject, use, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { ThreadLanguageContext } from '../ai/ThreadTranslation';

interface TranslationScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the view that holds everything above the messages. */
  handleOverviewLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the messages when a language is chosen, because they can start off screen. */
export function useTranslationScrolling(): TranslationScrolling {
  const language = use(ThreadLanguageContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const overviewHeight = useRef(0);
  useEffect(() => {
    if (language) {
      scrollViewRef.current?.scrollTo({ y: overviewHeight.current });
    }
  }, [language]);
  return {
    scrollViewRef,
    handleOverviewLayout(event) {
      overviewHeight.current = event.nativeEvent.layout.height;
    },
  };
}
