import { Chip, ChipBar } from '@courlis/ui';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ThreadCounts, ThreadFilter } from '../../data/api/generated';
import type { InboxScope } from '../../data/threads';

interface FilterBarProps {
  scope: InboxScope;
  counts: ThreadCounts | undefined;
  onChangeScope: (change: InboxScope) => void;
}

export function FilterBar({ scope, counts, onChangeScope }: FilterBarProps): ReactNode {
  const { t } = useTranslation('inbox');
  return (
    <ChipBar>
      <Chip
        label={t('filters.all')}
        selected={!scope.filter}
        onPress={() => onChangeScope({ filter: undefined })}
      />
      {Object.values(ThreadFilter).map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`)}
          icon={filter === 'hot' ? Flame : undefined}
          count={counts?.[filter]}
          selected={filter === scope.filter}
          onPress={() => onChangeScope({ filter })}
        />
      ))}
    </ChipBar>
  );
}
