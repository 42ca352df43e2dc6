import {
  Button,
  colors,
  Column,
  ConfirmDialog,
  DetailSkeleton,
  IconButton,
  ListGroup,
  radius,
  Row,
  Screen,
  ScrollContent,
  spacing,
  Tag,
  Text,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContactRow } from '../../components/crm/ContactRow';
import { HistorySection } from '../../components/crm/HistorySection';
import { IntentCard } from '../../components/crm/IntentCard';
import { RecordNotes } from '../../components/crm/RecordNotes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { DealResponse, DealStage } from '../../data/api/generated';
import { useDealQuery, useDeleteDealMutation } from '../../data/deals';
import { formatDate, formatMoney } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { MoveDealSheet } from './MoveDealSheet';

const PROGRESS_STAGES: DealStage[] = ['new', 'contacted', 'qualified', 'proposal', 'won'];

function StageProgress({ deal }: { deal: DealResponse }): ReactNode {
  const { t } = useTranslation('pipeline');
  const [isMoving, setIsMoving] = useState(false);
  return (
    <Column gap="md">
      <Row aria-hidden gap="xs">
        {PROGRESS_STAGES.map((stage, index) => (
          <View
            key={stage}
            style={[
              styles.step,
              index <= PROGRESS_STAGES.indexOf(deal.stage) && styles.reachedStep,
            ]}
          />
        ))}
      </Row>
      <Row gap="sm">
        <Row flex wrap style={styles.stage}>
          <Tag
            label={t(`stages.${deal.stage}`)}
            tone={deal.stage === 'lost' ? 'error' : 'primary'}
          />
          <Text variant="caption" color="textTertiary">
            {t(deal.closedAt ? 'closedOn' : 'addedOn', {
              date: formatDate(deal.closedAt ?? deal.createdAt),
            })}
          </Text>
        </Row>
        <Button
          label={t('moveTo')}
          size="small"
          trailingIcon={ArrowRight}
          onPress={() => setIsMoving(true)}
        />
      </Row>
      {isMoving && <MoveDealSheet deal={deal} onClose={() => setIsMoving(false)} />}
    </Column>
  );
}

function DealDetail({ deal }: { deal: DealResponse }): ReactNode {
  const navigation = useNavigation();
  const { contact } = deal;
  return (
    <ScrollContent>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {deal.title}
        </Text>
        <Text variant="heading" color="textAccent">
          {formatMoney(deal.value, deal.currency)}
        </Text>
      </Column>
      <StageProgress deal={deal} />
      {contact && (
        <ListGroup>
          <ContactRow
            contact={contact}
            onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
          />
        </ListGroup>
      )}
      <RecordNotes record={deal} onEdit={() => navigation.navigate('EditDeal', { deal })} />
      {contact && <IntentCard contact={contact} />}
      {contact && <HistorySection contactId={contact.id} />}
    </ScrollContent>
  );
}

function DealActions({ deal }: { deal: DealResponse }): ReactNode {
  const { t } = useTranslation(['pipeline', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteDealMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('editDeal')}
        onPress={() => navigation.navigate('EditDeal', { deal })}
      />
      <IconButton icon={Trash} label={t('deleteDeal')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(deal.id, { onSuccess: () => navigation.goBack() })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DealScreen({ route }: RootScreenProps<'Deal'>): ReactNode {
  const query = useDealQuery(route.params.dealId);
  return (
    <Screen header={<StackHeader>{query.data && <DealActions deal={query.data} />}</StackHeader>}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(deal) => <DealDetail deal={deal} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { columnGap: spacing.sm, rowGap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
});
