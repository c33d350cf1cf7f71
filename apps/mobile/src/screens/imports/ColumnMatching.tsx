import {
  COLUMN_ROLES,
  type ColumnRole,
  type FileColumn,
  type ImportOptions,
  type ImportReport,
} from '@railside/domain/imports';
import { useState, type ReactElement } from 'react';
import { ChipGroup, ListRow, Pill, Section, Sheet, SwitchRow, Text } from '../../components';
import { useTranslation } from '../../i18n';

export type Matching = Required<Pick<ImportOptions, 'columns' | 'types'>>;

/** Only our own export has these, and it names them. */
const UNLISTED: ColumnRole[] = ['id', 'stopwatch', 'division_gaps'];
const LENGTHS: ColumnRole[] = ['duration', 'minutes', 'hours', 'seconds'];

interface Props {
  report: ImportReport;
  chosen: Matching;
  onChange: (chosen: Matching) => void;
}

/** The rider says what each column holds, and which types of row to bring in. */
export function ColumnMatching({ report, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<FileColumn>();
  const roleOf = ({ name, role }: FileColumn): ColumnRole => chosen.columns[name] ?? role;
  const roleName = (role: ColumnRole): string => t(`imports.roles.${role}`);

  /** The column that had the role gives it up. Hours and minutes may stand side by side. */
  function choose(column: FileColumn, role: ColumnRole): void {
    const clashes = (other: ColumnRole): boolean =>
      other === role
        ? role !== 'note' && role !== 'ignore'
        : [role, other].every((each) => LENGTHS.includes(each)) &&
          [role, other].sort().join() !== 'hours,minutes';
    const freed = report.columns.filter((other) => clashes(roleOf(other)));
    const columns = {
      ...chosen.columns,
      ...Object.fromEntries(freed.map(({ name }) => [name, 'ignore' as const])),
      [column.name]: role,
    };
    setOpen(undefined);
    onChange({ ...chosen, columns });
  }

  return (
    <>
      <Text variant="headline">{t('imports.whichColumns')}</Text>
      <Text color="secondary">{t('imports.whichColumnsHint')}</Text>
      {report.columns.map((column) => (
        <ListRow
          key={column.name}
          title={column.name}
          subtitle={column.samples.join(' · ')}
          onPress={() => setOpen(column)}
        >
          <Pill
            tone={roleOf(column) === 'ignore' ? 'neutral' : 'good'}
            label={roleName(roleOf(column))}
          />
        </ListRow>
      ))}
      {report.types.length > 0 && (
        <Section title={t('imports.whichTypes')}>
          {report.types.map(({ name, rows, imported }) => (
            <SwitchRow
              key={name}
              label={name}
              hint={t('imports.typeRows', { count: rows })}
              value={chosen.types[name] ?? imported}
              onChange={(on) => onChange({ ...chosen, types: { ...chosen.types, [name]: on } })}
            />
          ))}
        </Section>
      )}
      {open && (
        <Sheet visible title={open.name} onClose={() => setOpen(undefined)}>
          <Text color="secondary">{open.samples.join(' · ')}</Text>
          <ChipGroup
            label={open.name}
            options={COLUMN_ROLES.filter((role) => !UNLISTED.includes(role)).map((value) => ({
              value,
              label: roleName(value),
            }))}
            selected={roleOf(open)}
            onPress={(role) => choose(open, role)}
          />
        </Sheet>
      )}
    </>
  );
}
