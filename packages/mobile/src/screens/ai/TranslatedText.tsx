import { Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TranslationLanguage } from '../../data/api/generated';

interface TranslatedTextProps {
  text: string;
  language: TranslationLanguage;
}

export function TranslatedText({ text, language }: TranslatedTextProps): ReactNode {
  const isRightToLeft = language === 'ar';
  return (
    <View style={isRightToLeft && styles.rightToLeftFrame}>
      <Text
        selectable
        accessibilityLanguage={language}
        color="textBody"
        style={isRightToLeft && styles.rightToLeftText}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rightToLeftFrame: { direction: 'rtl' },
  rightToLeftText: { writingDirection: 'rtl' },
});
