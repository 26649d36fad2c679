import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import Avatar from '../../components/photos/Avatar';
import useFormat from '../../hooks/useFormat';
import { space, TARGET } from '../../theme';
import PersonName from './PersonName';

/** Who wrote some `content`, over a `note` and when they did. It opens their profile, and `children` sit beside it. */
export default function Byline({ author, content, note, size = 40, children }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row gap="none">
      <Tappable role="link" onPress={() => navigation.navigate('Profile', { id: author.id })} style={styles.person}>
        <Avatar user={author} size={size} />
        <Stack gap="none" grow>
          <PersonName person={author} />
          <Text variant="small" color="quiet">
            {[note, content && format.ago(content.createdAt), content?.editedAt && t('editing.mark')]
              .filter(Boolean)
              .join(' · ')}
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
