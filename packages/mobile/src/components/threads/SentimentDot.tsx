import { type ColorName, colors, radius } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sentiment } from '../../data/api/generated';

const SENTIMENT_COLORS: Record<Sentiment, ColorName> = {
  positive: 'primary',
  neutral: 'textTertiary',
  negative: 'error',
};

export function SentimentDot({
  sentiment,
  size,
}: {
  sentiment: Sentiment;
  size: number;
}): ReactNode {
  const { t } = useTranslation('inbox');
  const backgroundColor = colors[SENTIMENT_COLORS[sentiment]];
  return (
    <View
      role="img"
      aria-label={t('sentiment.label', { sentiment: t(`sentiment.${sentiment}`) })}
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor }}
    />
  );
}
