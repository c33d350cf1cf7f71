import { fold } from '@railside/domain/core';
import type { NamedZone } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useTimeZones } from '../../../api/slots';
import { Input, ListRow, QueryView, Sheet, Text } from '../../../components';
import { currentLanguage, useTranslation } from '../../../i18n';
import { zoneName } from '../parts/labels';

const MOST_SHOWN = 40;

function Matches(props: { zones: NamedZone[]; onPick: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const wanted = fold(text.trim());
  const matches = props.zones.filter(
    ({ id, name }) => wanted && fold(`${id.replaceAll('_', ' ')} ${name}`).includes(wanted),
  );
  return (
    <>
      <Input
        autoFocus
        autoCorrect={false}
        icon="search"
        label={t('booking.availability.findZone')}
        value={text}
        onChangeText={setText}
      />
      {matches.slice(0, MOST_SHOWN).map(({ id, name }) => (
        <ListRow
          key={id}
          variant="ruled"
          title={zoneName(id)}
          subtitle={name}
          onPress={() => props.onPick(id)}
        />
      ))}
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text variant="detail" color="secondary">
          {t('booking.availability.findZoneHint')}
        </Text>
      )}
    </>
  );
}

function ZoneSearch({ onPick }: { onPick: (id: string) => void }): ReactElement {
  return (
    <QueryView compact query={useTimeZones(currentLanguage())}>
      {({ items }) => <Matches zones={items} onPick={onPick} />}
    </QueryView>
  );
}

export function ZoneField(props: { value: string; onChange: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('booking.availability.timeZone');
  function pick(id: string): void {
    props.onChange(id);
    setOpen(false);
  }
  return (
    <>
      <ListRow
        icon="globe-outline"
        title={title}
        subtitle={t('booking.availability.zone', { zone: zoneName(props.value) })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {open && <ZoneSearch onPick={pick} />}
      </Sheet>
    </>
  );
}
