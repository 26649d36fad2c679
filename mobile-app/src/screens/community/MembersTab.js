import { isStaff, MEMBER_ROLES, moderates, outranks } from '@pahiya/core/community';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import { choose } from '../../components/dialogs';
import useAsk from '../../hooks/community/useAsk';
import useAttempt from '../../hooks/community/useAttempt';
import { useCommunityActions, useMembers } from '../../hooks/community/useCommunities';
import { useModerating } from '../../hooks/community/useModeration';
import { useUser } from '../../hooks/useAccount';
import PagedList from '../../components/PagedList';
import PersonRow from './PersonRow';

const SANCTIONS = ['removeMember', 'ban'];

export default function MembersTab({ community, header }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  const { mayModerate } = useModerating(community);
  const { appoint } = useCommunityActions();
  const ask = useAsk();
  const attempt = useAttempt();

  const isOwner = community.myRole === 'owner';
  const menuTitle = ({ handle }) => t(isOwner ? 'page.roleOf' : 'page.memberMenu', { handle });

  async function openMenu(member) {
    const roles = MEMBER_ROLES.map((value) => ({
      value,
      label: t(`roles.${value}`),
      subtitle: t(`roleHints.${value}`),
    }));
    const sanctions = SANCTIONS.map((value) => ({
      value,
      label: t(`decide.${value}.title`),
      icon: UserX,
      danger: true,
    }));
    const options = isOwner ? [...roles, ...sanctions] : sanctions;
    const choice = await choose({ title: menuTitle(member.user), options, value: member.role });
    if (!choice || choice === member.role) return;
    if (SANCTIONS.includes(choice)) {
      navigation.navigate('Decision', {
        targetType: 'user',
        targetId: member.userId,
        action: choice,
        communityId: community.id,
      });
    } else if (choice !== 'owner' || (await ask('handOver', { handle: member.user.handle }))) {
      await attempt(appoint(member, choice), t('saved'));
    }
  }

  const mayActOn = ({ userId, role }) =>
    mayModerate && userId !== user.id && (isStaff(user) || outranks(community.myRole, role));

  const show = (member) => (
    <PersonRow person={member.user}>
      {moderates(member.role) && <Badge tone="link" label={t(`roles.${member.role}`)} />}
      {mayActOn(member) && (
        <IconButton icon={Ellipsis} label={menuTitle(member.user)} onPress={() => openMenu(member)} />
      )}
    </PersonRow>
  );

  const heading = (
    <>
      {header}
      {mayModerate && (
        <SectionTitle title={t('views.members')}>
          <Button
            kind="link"
            label={t('bans.title')}
            onPress={() => navigation.navigate('Bans', { id: community.id })}
          />
        </SectionTitle>
      )}
    </>
  );

  return <PagedList joined list={useMembers(community.id)} header={heading} show={show} />;
}
