import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { toast } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import { Button, type ButtonProps } from './Button';

type Props = Pick<ButtonProps, 'variant' | 'grow'> & { url: string };

export function CopyLinkButton({ url, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    if (await setStringAsync(url)) toast.success(t('providers.page.copied'));
    else toast.error(t('providers.page.notCopied'));
  }
  return (
    <Button
      {...look}
      icon="copy-outline"
      label={t('providers.page.copy')}
      onPress={() => copy().catch(toast.error)}
    />
  );
}
