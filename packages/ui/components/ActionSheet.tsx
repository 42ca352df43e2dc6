import type { ReactNode } from 'react';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  description?: string;
  detail?: string;
  destructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  actions: SheetAction[];
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheet} isList>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          {...action}
          chevron={false}
          onPress={() => {
            sheet.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
