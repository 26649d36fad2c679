import { splitLinks } from '@pahiya/core/community';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import { useServices } from '../../hooks/useServices';

/** Someone's text, in which https links open in the browser. */
export default function LinkedText({ children }) {
  const { t } = useTranslation('community');
  const { openInBrowser } = useServices();
  const open = (url) => openInBrowser(url).catch(() => toast.error(t('post.linkNotOpened')));
  return (
    <Text selectable>
      {splitLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text key={index} role="link" color="link" style={styles.link} onPress={() => open(url)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
