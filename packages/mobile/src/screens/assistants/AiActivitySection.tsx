import { ListGroup, ListRow, Section } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiActivityQuery } from '../../data/ai';
import { AiActivityRow } from './AiActivityRow';

const PREVIEW_ROW_COUNT = 3;

export function AiActivitySection(): ReactNode {
  const { t } = useTranslation('assistants');
  const navigation = useNavigation();
  const activities = useAiActivityQuery().data?.slice(0, PREVIEW_ROW_COUNT);
  return (
    <Section title={t('activity.title')} footnote={t('activity.description')}>
      <ListGroup>
        {activities?.map((activity) => (
          <AiActivityRow key={activity.id} activity={activity} />
        ))}
        <ListRow label={t('activity.showAll')} onPress={() => navigation.navigate('AiActivity')} />
      </ListGroup>
    </Section>
  );
}
