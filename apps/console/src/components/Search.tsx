import { MAX_USER_QUERY } from '@railside/domain/operator';
import type { ReactElement } from 'react';
import { fieldText } from '../format.ts';

interface SearchProps {
  label: string;
  onSearch: (text: string) => void;
}

export function Search({ label, onSearch }: SearchProps): ReactElement {
  return (
    <form
      role="search"
      className="row search"
      onSubmit={(event) => {
        event.preventDefault();
        onSearch(fieldText(new FormData(event.currentTarget), 'q'));
      }}
    >
      <label>
        {label}
        <input
          name="q"
          type="search"
          maxLength={MAX_USER_QUERY}
          onChange={({ currentTarget }) => currentTarget.value || onSearch('')}
        />
      </label>
      <button className="primary">Find</button>
    </form>
  );
}
