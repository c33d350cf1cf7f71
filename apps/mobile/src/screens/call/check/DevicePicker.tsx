import { useState, type ReactElement } from 'react';
import { Column, Icon, Text, toast, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { labelOf, type DeviceKind } from '../../../lib/call/devices';
import { makeStyles } from '../../../theme';
import { useSlots, type Devices } from '../hooks/useDevices';

/** Uses a device now, and in later lessons. */
export function chooseDevice(
  { capture, preferences }: Devices,
  kind: DeviceKind,
  id: string,
): void {
  preferences.change({ devices: { ...preferences.value.devices, [kind]: id } });
  capture.choose(kind, id).catch(toast.error);
}

/** Names the device in use, and opens into the list of the others. */
export function DevicePicker({
  kind,
  devices,
}: {
  kind: DeviceKind;
  devices: Devices;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const slot = useSlots(devices.capture)[kind];
  const [open, setOpen] = useState(false);
  if (slot.options.length === 0) return null;
  const title = t(`call.devices.kinds.${kind}`);
  const name = labelOf(slot) ?? t('call.devices.choose');

  return (
    <Column gap="xs">
      <Touchable
        aria-label={`${title}: ${name}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.row, styles.field]}
      >
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
      {open && (
        <Column gap="xxs" role="radiogroup" aria-label={title}>
          {slot.options.map(({ id, label }) => (
            <Touchable
              key={id}
              role="radio"
              aria-label={label}
              aria-checked={id === slot.current}
              onPress={() => {
                setOpen(false);
                chooseDevice(devices, kind, id);
              }}
              style={styles.row}
            >
              <Icon name={id === slot.current ? 'radio-button-on' : 'radio-button-off'} />
              <Text variant="label" style={styles.name}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Column>
      )}
      {slot.substitute && (
        <Text variant="detail" color="waiting">
          {t('call.devices.substitute')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.gap },
  field: { borderRadius: radius.field, backgroundColor: colors.field },
  name: { flex: 1 },
}));
