import type { Key, ReactElement, ReactNode } from 'react';

interface TableProps<T> {
  label: string;
  rows: T[];
  rowKey: (row: T) => Key;
  /** Each heading, with what to show under it. */
  columns: Record<string, (row: T) => ReactNode>;
}

export function Table<T>({ label, rows, rowKey, columns }: TableProps<T>): ReactElement {
  const entries = Object.entries(columns);
  return (
    // Focusable, so that the arrow keys can scroll a table that is wider than the window.
    <div className="table" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {entries.map(([heading]) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={rowKey(row)}>
              {entries.map(([heading, cell]) => (
                <td key={heading} data-heading={heading}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
