import { useQuery, useQueryClient } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Forward from 'lucide-react-native/icons/forward';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import useAsk from '../../hooks/community/useAsk';
import { useApi } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { reportFailure } from '../../i18n/messages';

const MEANINGS = { shows: Eye, hides: EyeOff, travels: Forward, ends: Unlink };

function usePostLink(postId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = `/posts/${encodeURIComponent(postId)}/link`;
  const queryKey = ['postLink', postId];
  return {
    query: useQuery({ queryKey, queryFn: () => api.get(path), staleTime: 0 }),
    make: () => api.post(path).then((link) => queryClient.setQueryData(queryKey, link)),
    withdraw: () => api.delete(path).then(() => queryClient.setQueryData(queryKey, { url: null })),
  };
}

/** Says what a public link means, and lets the post's author make, send and withdraw it. */
export default function PostLinkScreen({ route }) {
  const { t } = useTranslation('postLinks');
  const { shareText, openInBrowser } = useServices();
  const { query, make, withdraw } = usePostLink(route.params.id);
  const ask = useAsk();
  const url = query.data?.url;
  const attempting = (work) => () => work().catch((failure) => toast.error(reportFailure(t, failure, 'postLink')));

  async function send() {
    if ((await shareText(url)) === 'copied') toast.success(t('copied'));
  }

  async function askToWithdraw() {
    if (!(await ask('postLinks:withdraw'))) return;
    await withdraw();
    toast.success(t('withdrawn'));
  }

  const action = url ? (
    <Button icon={Share2} label={t('send')} onPress={attempting(send)} />
  ) : (
    <Button icon={Link} label={t('make')} onPress={attempting(make)} />
  );

  return (
    <Screen title={t('title')} footer={query.data && action}>
      <QueryState query={query}>
        {url && (
          <Card>
            <Text variant="label" color="quiet">
              {t('yours')}
            </Text>
            <Text selectable variant="strong">
              {url}
            </Text>
            <Row align="stretch">
              <Button grow small kind="outline" label={t('view')} onPress={attempting(() => openInBrowser(url))} />
              <Button grow small kind="danger" label={t('withdraw.action')} onPress={attempting(askToWithdraw)} />
            </Row>
          </Card>
        )}
        <Card>
          {Object.entries(MEANINGS).map(([name, icon]) => (
            <Row key={name} gap="md" align="flex-start">
              <IconTile icon={icon} />
              <Stack gap="none" grow>
                <Text variant="strong">{t(`meanings.${name}.title`)}</Text>
                <Text color="quiet">{t(`meanings.${name}.message`)}</Text>
              </Stack>
            </Row>
          ))}
        </Card>
      </QueryState>
    </Screen>
  );
}
