import type { ReplayOutlook } from '@railside/domain/replays';
import type { ReactElement } from 'react';
import { Notice, SwitchRow } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';

interface Props {
  asked: boolean;
  outlook: ReplayOutlook | undefined;
  onChange: (asked: boolean) => void;
}

/** The rider's switch, with what it will really bring. */
export function AskForReplay({ asked, outlook, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { youngRider: name } = useUser();
  const wording = name ? 'youngRider.replay' : 'recording.ask';
  const unallowed = outlook === 'not_allowed' && !asked;
  return (
    <>
      <SwitchRow
        label={t(`${wording}.label`, { name })}
        hint={t(unallowed ? 'recording.ask.unallowed' : `${wording}.hint`)}
        value={asked}
        onChange={onChange}
      />
      {asked && outlook && (
        <Notice
          tone={outlook === 'expected' ? 'accent' : 'waiting'}
          icon={outlook === 'expected' ? 'videocam-outline' : 'videocam-off-outline'}
          message={t(`recording.outlook.${outlook}`)}
        />
      )}
    </>
  );
}
