import { useMemo, useState, type ReactElement } from 'react';
import { useChecklist, useHorse, useHorses, useRides } from '../../api/journal';
import {
  Button,
  EmptyState,
  IconButton,
  Row,
  Screen,
  Section,
  TextField,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../components';
import { HorsePicker } from '../../components/records';
import { ChecklistRow } from '../../components/records/ChecklistRow';
import { useWrite } from '../../components/records/useWrite';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { isLeavingWithHorse } from '../../lib/journal/checklist';
import { practiceCounts } from '../../lib/journal/coaching';
import { checklistFormSchema } from '../../lib/journal/forms';
import type { ChecklistEntry } from '../../lib/journal/types';
import type { ScreenProps } from '../../navigation/routes';
import { ChecklistItemSheet } from './ChecklistItemSheet';

const DONE_PAGE = 10;

function NewItem({ horseId }: { horseId?: string }): ReactElement {
  const { t } = useTranslation();
  const { write } = useWrite();
  const firstHorse = useHorses().find((horse) => !horse.retired);
  const [picked, setPicked] = useState<string | null>(null);
  const form = useZodForm(checklistFormSchema, { text: '' });
  const typing = form.formState.isDirty;
  const guard = useDiscardGuard(typing, useFormDraft(`checklist/new/${horseId ?? ''}`, form));
  const forHorse = horseId ?? picked ?? firstHorse?.id;
  const add = form.handleSubmit(({ text }) =>
    write(async (journal) => {
      await journal.create('checklist', { horseId: forHorse, text });
      form.reset();
    }),
  );
  return (
    <>
      <Row gap="sm" align="flex-start">
        <TextField
          grow
          hideLabel
          control={form.control}
          name="text"
          label={t('records.checklist.addLabel')}
          placeholder={t('records.checklist.addLabel')}
          returnKeyType="done"
          onSubmitEditing={() => add()}
        />
        <IconButton
          icon="add"
          color="ink"
          fill="primary"
          label={t('records.checklist.add')}
          onPress={() => add()}
        />
      </Row>
      {!horseId && typing && <HorsePicker value={forHorse} onChange={setPicked} />}
      {guard.dialog}
    </>
  );
}

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const horse = useHorse(route.params?.horseId);
  const rides = useRides();
  const counts = useMemo(() => practiceCounts(rides), [rides]);
  const [editing, setEditing] = useState<ChecklistEntry>();
  const [doneShown, setDoneShown] = useState(DONE_PAGE);
  // The full list includes homework whose horse has been deleted.
  const items = useChecklist().filter((item) =>
    horse ? !item.horseId || item.horseId === horse.id : !isLeavingWithHorse(journal, item),
  );
  const [open, done] = [items.filter((item) => !item.done), items.filter((item) => item.done)];
  const row = (item: ChecklistEntry): ReactElement => (
    <ChecklistRow
      key={item.id}
      item={item}
      showHorse={!horse}
      practised={counts.get(item.id)}
      onPress={() => setEditing(item)}
    />
  );
  return (
    <Screen
      title={joinDetails(t('records.checklist.title'), horse?.name)}
      onRefresh={() => journal.sync()}
    >
      <NewItem horseId={horse?.id} />
      {open.map(row)}
      {open.length === 0 && (
        <EmptyState
          compact={done.length > 0}
          icon="flag-outline"
          title={t('records.checklist.empty')}
          message={t('records.checklist.emptyHint')}
        />
      )}
      {done.length > 0 && (
        <Section title={t('records.checklist.done')}>
          {done.slice(0, doneShown).map(row)}
          {done.length > doneShown && (
            <Button
              variant="plain"
              label={t('common.showMore')}
              onPress={() => setDoneShown(doneShown + DONE_PAGE)}
            />
          )}
        </Section>
      )}
      {editing && <ChecklistItemSheet item={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
