import type { ReactElement } from 'react';
import { useOwnPage, useTurnPage } from '../../api/providers';
import {
  Button,
  Card,
  ErrorNotice,
  GradientFrame,
  QueryView,
  Row,
  Screen,
  SwitchRow,
  Text,
  toast,
} from '../../components';
import { CopyLinkButton } from '../../components/controls/CopyLinkButton';
import { openPage, shareLink } from '../../device/system/webPages';
import { useTranslation } from '../../i18n';

function Link({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientFrame>
      <Text variant="label" color="secondary">
        {t('providers.page.link')}
      </Text>
      <Text selectable variant="row" testID="page-link">
        {url}
      </Text>
      {shareLink && (
        <Button
          icon="share-outline"
          label={t('providers.page.share')}
          onPress={() => shareLink?.(url).catch(toast.error)}
        />
      )}
      <Row wrap gap="sm">
        <CopyLinkButton grow variant={shareLink ? 'secondary' : 'primary'} url={url} />
        <Button
          grow
          variant="secondary"
          icon="open-outline"
          label={t('providers.page.open')}
          onPress={() => openPage(url).catch(toast.error)}
        />
      </Row>
    </GradientFrame>
  );
}

export function PublicPageScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnPage();
  const turn = useTurnPage();
  return (
    <Screen title={t('providers.page.title')} onRefresh={query.refetch}>
      <Text color="secondary">{t('providers.page.explain')}</Text>
      <QueryView query={query}>
        {({ url }) => (
          <>
            <Card>
              <SwitchRow
                label={t('providers.page.show')}
                hint={t('providers.page.shows')}
                value={turn.isPending ? turn.variables.body.on : !!url}
                onChange={(on) => !turn.isPending && turn.mutate({ body: { on } })}
              />
            </Card>
            <ErrorNotice error={turn.error} />
            {!!url && <Link url={url} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
