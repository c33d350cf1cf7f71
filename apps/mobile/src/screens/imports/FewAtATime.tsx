import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Text } from '../../components';
import { useTranslation } from '../../i18n';

const FIRST_FEW = 5;
const FURTHER = 25;

interface Props<Item> {
  items: Item[];
  /** How many there are in all. A long file's report lists only its first rows. */
  count: number;
  children: (item: Item, index: number) => ReactNode;
}

export function FewAtATime<Item>({ items, count, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_FEW);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {shown < items.length ? (
        <Button
          small
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setShown(shown + FURTHER)}
        />
      ) : (
        count > items.length && (
          <Text variant="detail" color="secondary">
            {t('imports.andMore', { count: count - items.length })}
          </Text>
        )
      )}
    </>
  );
}
