import { LANGUAGES } from '@railside/domain/core';
import { TERMS_PARTS, termsApi } from '@railside/domain/terms';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Loaded } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { formatInstant, humanize } from '../format.ts';

/** One version as it was published, to see what someone accepted. */
export function TermsPage({ version }: { version: number }): ReactElement {
  const query = useRoute(termsApi.get, { query: { version } });
  return (
    <Page title={`Terms, version ${version}`}>
      <Loaded query={query}>
        {({ published }) =>
          published ? (
            <>
              <p className="quiet">Published on {formatInstant(published.publishedAt)}</p>
              {TERMS_PARTS.map((part) => (
                <section key={part} className="card stack">
                  <h2>{humanize(part)}</h2>
                  <div className="pair written">
                    {LANGUAGES.filter((language) => published[part][language]).map((language) => (
                      <p key={language} lang={language}>
                        {published[part][language]}
                      </p>
                    ))}
                  </div>
                </section>
              ))}
            </>
          ) : (
            <p className="empty">There is no such version.</p>
          )
        }
      </Loaded>
    </Page>
  );
}
