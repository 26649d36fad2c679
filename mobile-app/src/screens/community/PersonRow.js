import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Avatar from '../../components/photos/Avatar';

/** A person in a list. The row opens their profile, and `children` sit beside it. */
export default function PersonRow({ person, isLinked = true, children }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Stack grow>
        <ListRow
          leading={<Avatar user={person} />}
          title={`@${person.handle}`}
          subtitle={person.displayName}
          trailing={null}
          {...(isLinked && { onPress: () => navigation.navigate('Profile', { id: person.id }) })}
        />
      </Stack>
      {children}
    </Row>
  );
}
