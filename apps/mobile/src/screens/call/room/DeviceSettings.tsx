import { useEffect, useState, type ReactElement } from 'react';
import { IconButton, Sheet, toast } from '../../../components';
import { i18n, useTranslation } from '../../../i18n';
import { DEVICE_KINDS, labelOf } from '../../../lib/call/devices';
import type { Capture } from '../../../lib/call/ports';
import { DevicePicker } from '../check/DevicePicker';
import { useSlots, type Devices } from '../hooks/useDevices';
import { Badge, Fact } from './Badge';
import { Labelled } from './Labelled';

/** Says which devices have taken over, as when one is plugged in or unplugged. */
function announceChanges(capture: Capture): () => void {
  let before = capture.slots;
  return capture.subscribe(() => {
    const { slots } = capture;
    const changes = DEVICE_KINDS.flatMap((kind) => {
      const [was, name] = [labelOf(before[kind]), labelOf(slots[kind])];
      const news = name && name !== was && (was || before[kind].trouble);
      return news ? [`${i18n.t(`call.devices.kinds.${kind}`)}: ${name}`] : [];
    });
    before = slots;
    if (changes.length > 0) toast.info(i18n.t('call.devices.changed'), changes.join('\n'));
  });
}

/** A browser's devices, in mid-lesson. A phone has its two choices among the room's own controls. */
export function DeviceSettings({ devices }: { devices: Devices }): ReactElement | null {
  const { t } = useTranslation();
  const { capture } = devices;
  const slots = useSlots(capture);
  const [open, setOpen] = useState(false);
  const listed = slots.microphone.options.length > 0;
  const announcing = listed && !open;
  useEffect(() => (announcing ? announceChanges(capture) : undefined), [announcing, capture]);
  if (!listed) return null;
  const title = t('call.devices.title');
  return (
    <>
      <IconButton
        icon="settings-outline"
        color="ink"
        fill="overlay"
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {DEVICE_KINDS.filter((kind) => slots[kind].options.length > 0).map((kind) => (
          <Labelled key={kind} label={t(`call.devices.kinds.${kind}`)}>
            <DevicePicker kind={kind} devices={devices} />
          </Labelled>
        ))}
      </Sheet>
    </>
  );
}

/** Why the coach is muted and can't unmute. */
export function MicrophoneTrouble({ capture }: { capture: Capture }): ReactElement | null {
  const { t } = useTranslation();
  const { trouble } = useSlots(capture).microphone;
  return (
    trouble && (
      <Badge small>
        <Fact
          icon="alert-circle"
          color="faultInk"
          text={t(`call.devices.trouble.microphone.${trouble}`)}
        />
      </Badge>
    )
  );
}
