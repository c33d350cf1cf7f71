import { isWritten } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { MAX_TERMS_TEXT, TERMS_PARTS, termsApi, type PublishedTerms } from '@railside/domain/terms';
import type { ReactElement } from 'react';
import { useRoute } from '../../api/queries.ts';
import { Loaded } from '../../components/Loaded.tsx';
import { TranslationFields } from '../../components/TranslationFields.tsx';
import { formatInstant, humanize } from '../../format.ts';
import { useDraft } from '../../useDraft.ts';
import { SaveDraft } from './SaveDraft.tsx';

const BLANK = { en: '', es: '' };

function TermsForm({ published }: { published: PublishedTerms | null }): ReactElement {
  const { terms = BLANK, privacy = BLANK, version = 0 } = published ?? {};
  const draft = useDraft('terms', { terms, privacy });
  const complete = TERMS_PARTS.every((part) => isWritten(draft.value[part]));
  return (
    <section className="card stack">
      <h2>Terms of use and privacy text</h2>
      <p>
        {published
          ? `Version ${version} was published on ${formatInstant(published.publishedAt)}.`
          : 'Until you publish yours, the app shows its own short terms and no privacy text.'}
      </p>
      <p className="quiet">
        Write plain text. A line that starts with “# ” is a heading. One language is enough.
      </p>
      {TERMS_PARTS.map((part) => (
        <TranslationFields
          key={part}
          label={humanize(part)}
          rows={9}
          maxLength={MAX_TERMS_TEXT}
          value={draft.value[part]}
          onChange={(value) => draft.edit({ [part]: value })}
        />
      ))}
      <SaveDraft
        draft={draft}
        problem={!complete && 'Write both texts to publish them.'}
        label="Publish"
        title={`Publish version ${version + 1}?`}
        effect="Every rider and provider will be asked to accept it. A published version cannot be edited."
        perform={({ send }) => send(operatorApi.publishTerms, { body: draft.value })}
      />
    </section>
  );
}

export function Terms(): ReactElement {
  const query = useRoute(termsApi.get, { query: {} });
  return <Loaded query={query}>{({ published }) => <TermsForm published={published} />}</Loaded>;
}
