import { spacing, Tag, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ThreadDetail } from '../../data/api/generated';
import { formatMoney } from '../../i18n/formats';

const HIT_SLOP = { top: spacing.lg, bottom: spacing.lg };

/** Links to the thread's deal and contact. */
export function CrmTags({ thread: { contact, deal } }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  return (
    <>
      {deal && (
        <Touchable
          hitSlop={HIT_SLOP}
          onPress={() => navigation.navigate('Deal', { dealId: deal.id })}
        >
          <Tag
            icon={SquareKanban}
            label={`${t(`stages.${deal.stage}`)} · ${formatMoney(deal.value, deal.currency)}`}
          />
        </Touchable>
      )}
      {contact && (
        <Touchable
          hitSlop={HIT_SLOP}
          onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
          style={styles.contact}
        >
          <Tag icon={UserRound} label={contact.displayName} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  contact: { flexShrink: 1 },
});
