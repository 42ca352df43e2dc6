import {
  Banner,
  Card,
  DetailSkeleton,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Stamp from 'lucide-react-native/icons/stamp';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { LetterResponse } from '../../data/api/generated';
import { type LetterDocument, useLetterQuery } from '../../data/letters';
import { formatDate } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { DraftHeaderActions, SubmitLetterButton } from './DraftActions';
import { formatCost, formatPostalAddress } from './letterFormats';
import { StatusTimeline } from './StatusTimeline';

const ADDRESS_FIELDS = ['recipientAddress', 'senderAddress'] as const;

function DocumentRows({ letter }: { letter: LetterResponse }): ReactNode {
  const { t } = useTranslation('letters');
  const navigation = useNavigation();
  const openDocument = (document: LetterDocument): void =>
    navigation.navigate('LetterDocument', { letterId: letter.id, document });

  if (!letter.tariffDate) {
    return <Banner icon={TriangleAlert} message={t('errors.letter_without_pdf')} />;
  }
  return (
    <ListGroup>
      {letter.status === 'delivered' && (
        <ListRow
          icon={FileCheck}
          label={t('documents.acknowledgement')}
          onPress={() => openDocument('acknowledgement')}
        />
      )}
      <ListRow
        icon={FileText}
        label={t('detail.preview')}
        detail={t('detail.pageCount', { count: letter.pageCount })}
        onPress={() => openDocument('pdf')}
      />
      {letter.providerRef !== null && (
        <ListRow
          icon={Barcode}
          label={t('detail.trackingNumber')}
          description={letter.providerRef}
        />
      )}
      <ListRow
        icon={Stamp}
        label={t('detail.cost')}
        description={t('detail.tariffDate', { date: formatDate(letter.tariffDate) })}
        detail={formatCost(letter.costCents)}
      />
    </ListGroup>
  );
}

function LetterDetails({ letter }: { letter: LetterResponse }): ReactNode {
  const { t } = useTranslation('letters');
  return (
    <ScrollContent>
      <Text role="heading" variant="title">
        {letter.subject}
      </Text>
      {letter.mailroomNote !== '' && (
        <Banner icon={TriangleAlert} tone="error" message={letter.mailroomNote} />
      )}
      {letter.status !== 'draft' && <StatusTimeline letter={letter} />}
      <DocumentRows letter={letter} />
      {ADDRESS_FIELDS.map((field) => (
        <Section key={field} title={t(field)}>
          <Card>
            <Text color="textBody" selectable>
              {formatPostalAddress(letter[field])}
            </Text>
          </Card>
        </Section>
      ))}
    </ScrollContent>
  );
}

export function LetterScreen({ route }: RootScreenProps<'Letter'>): ReactNode {
  const query = useLetterQuery(route.params.letterId);
  const draft = query.data?.status === 'draft' ? query.data : undefined;
  return (
    <Screen
      header={<StackHeader>{draft && <DraftHeaderActions letter={draft} />}</StackHeader>}
      footer={draft && <SubmitLetterButton letter={draft} />}
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(letter) => <LetterDetails letter={letter} />}
      </QueryView>
    </Screen>
  );
}
