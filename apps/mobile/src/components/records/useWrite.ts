import { useRef, useState } from 'react';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import type { Journal } from '../../lib/journal/journal';
import { toast } from '../../device/ui/toast';

interface Writer {
  busy: boolean;
  write: (work: (journal: Journal) => Promise<unknown>) => Promise<void>;
}

/** Runs one journal write at a time, so a gloved double tap saves once, and reports a failure. */
export function useWrite(): Writer {
  const { t } = useTranslation();
  const journal = useJournal();
  const writing = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async write(work) {
      if (writing.current) return;
      setBusy((writing.current = true));
      await work(journal).catch(() => toast.error(t('records.saveFailed')));
      setBusy((writing.current = false));
    },
  };
}
