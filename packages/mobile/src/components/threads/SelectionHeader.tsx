import { Header, IconButton } from '@courlis/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadToolbar } from './ThreadToolbar';
import type { ThreadSelection } from './useThreadSelection';

export function SelectionHeader({ selection }: { selection: ThreadSelection }): ReactNode {
  const { t } = useTranslation('inbox');
  const count = selection.threads.length;
  return (
    <Header
      title={String(count)}
      leading={<IconButton icon={X} label={t('selection.clear')} onPress={selection.clear} />}
    >
      <IconButton
        icon={ListChecks}
        label={t('selection.selectAll')}
        onPress={selection.selectAll}
      />
      <ThreadToolbar
        threads={selection.threads}
        menuTitle={t('selection.count', { count })}
        onFinish={selection.clear}
      />
    </Header>
  );
}
