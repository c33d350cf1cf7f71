import { useState, type ComponentProps, type ReactElement } from 'react';
import { queryClient } from '../../api/queries.ts';
import { Action } from '../../components/Action.tsx';
import type { Draft } from '../../useDraft.ts';

interface Props extends ComponentProps<typeof Action> {
  draft: Pick<Draft<object>, 'changed' | 'discard'>;
  /** Why it cannot be saved yet. */
  problem: string | false;
}

/** The foot of a form of settings. */
export function SaveDraft({ draft, problem, perform, ...wording }: Props): ReactElement {
  const [sent, setSent] = useState(false);
  return (
    <div className="row">
      {draft.changed && !problem && (
        <Action
          {...wording}
          tone="primary"
          perform={async (confirmation) => {
            setSent(true);
            await perform(confirmation);
            await queryClient.invalidateQueries();
            draft.discard();
          }}
        />
      )}
      {draft.changed && (
        <Action
          label="Discard changes"
          title="Discard your changes?"
          effect="The form goes back to what is saved."
          perform={async () => {
            setSent(false);
            draft.discard();
          }}
        />
      )}
      <p role="status" className="quiet">
        {draft.changed ? problem : sent && 'Saved.'}
      </p>
    </div>
  );
}
