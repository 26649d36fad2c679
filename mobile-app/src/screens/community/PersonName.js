import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Text from '../../components/Text';

/** A name and its handle. Anyone can take a name, so a long one pushes the handle to the next line, never out of sight. */
export default function PersonName({ person: { displayName, handle } }) {
  return (
    <Row wrap gap="xs" align="baseline" style={styles.name}>
      {Boolean(displayName) && (
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
      )}
      <Text variant={displayName ? 'small' : 'strong'} color={displayName ? 'quiet' : 'text'} numberOfLines={1}>
        {`@${handle}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { rowGap: 0 } });
