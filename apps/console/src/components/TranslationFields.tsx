import { LANGUAGES, type Language, type Translations } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { formatCount } from '../format.ts';

const NAMES: Record<Language, string> = { en: 'English', es: 'Spanish' };

interface Props {
  label: string;
  rows: number;
  maxLength: number;
  value: Translations;
  onChange: (value: Translations) => void;
}

/** A field's own `maxLength` would cut a pasted text short without a word. */
export function TranslationFields(props: Props): ReactElement {
  const { label, rows, maxLength, value, onChange } = props;
  return (
    <div className="pair">
      {LANGUAGES.map((language) => (
        <label key={language}>
          {label}, in {NAMES[language]}
          <textarea
            rows={rows}
            lang={language}
            value={value[language]}
            onChange={({ currentTarget }) =>
              onChange({ ...value, [language]: currentTarget.value })
            }
          />
          {value[language].length > maxLength && (
            <span role="alert" className="problem">
              This is over the limit of {formatCount(maxLength)} characters.
            </span>
          )}
        </label>
      ))}
    </div>
  );
}
