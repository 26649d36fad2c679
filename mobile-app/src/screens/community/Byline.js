import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import Avatar from '../../components/photos/Avatar';
import { space, TARGET } from '../../theme';

/** Who wrote something, over a `note` such as where and when. It opens their profile, and `children` sit beside it. */
export default function Byline({ author, note, size = 40, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="none">
      <Tappable role="link" onPress={() => navigation.navigate('Profile', { id: author.id })} style={styles.person}>
        <Avatar user={author} size={size} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={1}>{`@${author.handle}`}</Text>
          <Text variant="small" color="quiet" numberOfLines={2}>
            {note}
          </Text>
        </Stack>
      </Tappable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
