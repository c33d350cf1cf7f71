import type { LessonBrief } from '@railside/domain/lessons';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { Labelled } from './Labelled';

const FIELDS = ['arenaAddress', 'emergencyContact'] as const;

interface Props {
  visible: boolean;
  brief: UseQueryResult<LessonBrief>;
  onClose: () => void;
}

/** In large type, to be read out to a dispatcher. */
export function EmergencySheet({ visible, brief, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('call.panel.emergency')} onClose={onClose}>
      <QueryView compact query={brief}>
        {({ emergency: details }) =>
          details ? (
            FIELDS.map((field) => (
              <Labelled key={field} label={t(`call.panel.${field}`)}>
                <Text variant="headline" selectable color={details[field] ? 'ink' : 'secondary'}>
                  {details[field] || t('call.panel.notGiven')}
                </Text>
              </Labelled>
            ))
          ) : (
            <Text color="secondary">{t('call.panel.notYet')}</Text>
          )
        }
      </QueryView>
    </Sheet>
  );
}
