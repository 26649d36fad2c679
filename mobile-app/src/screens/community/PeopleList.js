import FollowButton from './FollowButton';
import PagedList from '../../components/PagedList';
import PersonRow from './PersonRow';

const show = (person) => (
  <PersonRow person={person}>
    <FollowButton kind="outline" person={person} />
  </PersonRow>
);

export default function PeopleList(props) {
  return <PagedList joined show={show} {...props} />;
}
