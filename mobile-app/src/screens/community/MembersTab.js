import { MEMBER_ROLES, moderates } from '@pahiya/core/community';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import { choose } from '../../components/dialogs';
import useAsk from '../../hooks/community/useAsk';
import useAttempt from '../../hooks/community/useAttempt';
import { useCommunityActions, useMembers } from '../../hooks/community/useCommunities';
import PagedList from './PagedList';
import PersonRow from './PersonRow';

export default function MembersTab({ community, header }) {
  const { t } = useTranslation('community');
  const { appoint } = useCommunityActions();
  const [ask, attempt] = [useAsk(), useAttempt()];

  async function changeRole(member) {
    const { handle } = member.user;
    const options = MEMBER_ROLES.map((value) => ({
      value,
      label: t(`roles.${value}`),
      subtitle: t(`roleHints.${value}`),
    }));
    const role = await choose({ title: t('page.roleOf', { handle }), options, value: member.role });
    if (!role || role === member.role) return;
    if (role !== 'owner' || (await ask('handOver', { handle }))) await attempt(appoint(member, role), t('saved'));
  }

  const show = (member) => (
    <PersonRow person={member.user}>
      {moderates(member.role) && <Badge tone="link" label={t(`roles.${member.role}`)} />}
      {community.myRole === 'owner' && member.role !== 'owner' && (
        <IconButton
          icon={Ellipsis}
          label={t('page.roleOf', { handle: member.user.handle })}
          onPress={() => changeRole(member)}
        />
      )}
    </PersonRow>
  );

  return <PagedList joined list={useMembers(community.id)} header={header} show={show} />;
}
