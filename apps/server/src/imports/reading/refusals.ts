import { Refusal } from '@railside/domain/core';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@railside/domain/imports';

export function tooManyRows(): Refusal {
  const message = `A ride log takes at most ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split the file.`;
  return new Refusal(413, 'import_too_many_rows', message, { rows: MAX_IMPORT_ROWS });
}

export function tooMuchText(): Refusal {
  const megabytes = MAX_IMPORT_BYTES / 1e6;
  const message = `The cells of that workbook hold over ${megabytes} MB of text. Split the file.`;
  return new Refusal(413, 'import_too_much_text', message, { megabytes });
}

export function unreadable(): Refusal {
  const message = 'That file is damaged, locked or of another kind. Save it as CSV or .xlsx.';
  return new Refusal(415, 'import_unreadable', message);
}
