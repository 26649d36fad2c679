import { useNavigation, useNavigationState } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, widthInLetters } from '../theme';
import FieldScroll from './fields/FieldScroll';
import { FLOATING_CLEARANCE } from './FloatingButton';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** Whether a title needs smaller type on a narrow phone, where actions leave room for about twelve letters a line. */
const isLong = (title, hasActions) =>
  widthInLetters(title) > 18 || (hasActions && title.split(' ').some((word) => widthInLetters(word) > 12));

/**
 * A screen's frame: Back (unless it is a tab), its title and `actions`, scrolling content, a `footer` that stays
 * above the keyboard, and a `floating` button. Pass `scrolls={false}` when the content is a List.
 */
export default function Screen({ title, leading, actions, footer, floating, scrolls = true, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBack = useNavigationState(({ type, routes }) => type === 'stack' && routes.length > 1);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row style={[styles.header, hasBack && styles.withBack]} gap={hasBack ? 'none' : 'sm'}>
          {hasBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />}
          {leading}
          <Text
            role="heading"
            aria-level={1}
            variant={isLong(title ?? '', Boolean(actions)) ? 'heading' : 'title'}
            numberOfLines={2}
            grow
          >
            {title}
          </Text>
          <Row gap="none" style={styles.actions}>
            {actions}
          </Row>
        </Row>
        <View style={styles.fill}>
          {scrolls ? (
            <FieldScroll contentContainerStyle={[styles.content, floating && styles.clear]}>{children}</FieldScroll>
          ) : (
            children
          )}
          {floating}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { minHeight: 64, paddingLeft: space.lg, paddingRight: space.md },
  withBack: { paddingLeft: space.xs },
  actions: { maxWidth: '45%' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: 2, paddingBottom: space.xxl },
  clear: { paddingBottom: FLOATING_CLEARANCE },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
}));
