import { Tag } from '@courlis/ui';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const HOT_SCORE_THRESHOLD = 70;

/** Renders nothing for a score of zero. */
export function ScoreBadge({ score }: { score: number }): ReactNode {
  const { t } = useTranslation();
  const isHot = score >= HOT_SCORE_THRESHOLD;
  const label = String(score);
  return (
    score > 0 && (
      <Tag
        label={label}
        tone={isHot ? 'primary' : 'neutral'}
        icon={isHot ? Flame : undefined}
        accessibilityLabel={t(isHot ? 'score.hot' : 'score.normal', { score: label })}
      />
    )
  );
}
