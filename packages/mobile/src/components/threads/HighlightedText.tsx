import { colors } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

interface HighlightedTextProps {
  text: string;
  /** Whole words of `text`. They hold only letters and digits. */
  words?: string[];
}

/** Renders inside a `Text`, whose style it inherits. */
export function HighlightedText({ text, words = [] }: HighlightedTextProps): ReactNode {
  if (words.length === 0) {
    return text;
  }
  const alternatives = [...words].sort((first, second) => second.length - first.length).join('|');
  const pattern = new RegExp(`(?<![A-Za-zÀ-ž])(${alternatives})(?![A-Za-zÀ-ž])`);
  // `split` puts the captured words at the odd indexes.
  return text.split(pattern).map((segment, index) =>
    index % 2 === 0 ? (
      segment
    ) : (
      <Text key={index} style={styles.match}>
        {segment}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: colors.primary, backgroundColor: colors.primaryFill },
});
