import { Chip, ChipBar } from '@courlis/ui';
import Flame from 'lucide-react-native/icons/flame';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ThreadCounts, ThreadFilter } from '../../data/api/generated';
import { useMailboxListQuery } from '../../data/mailboxes';
import type { InboxScope } from '../../data/threads';

interface FilterBarProps {
  scope: InboxScope;
  counts: ThreadCounts | undefined;
  onChangeScope: (change: InboxScope) => void;
}

export function FilterBar({ scope, counts, onChangeScope }: FilterBarProps): ReactNode {
  const { t } = useTranslation('inbox');
  const mailbox = useMailboxListQuery().data?.find(({ id }) => id === scope.mailboxId);
  return (
    <ChipBar>
      {mailbox && (
        <Chip
          selected
          icon={X}
          label={mailbox.address}
          onPress={() => onChangeScope({ mailboxId: undefined })}
        />
      )}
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
