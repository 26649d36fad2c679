import { isStaff } from '@pahiya/core/community';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import PhotoStrip from '../../components/photos/PhotoStrip';
import { useUser } from '../../hooks/useAccount';
import Byline from './Byline';

/** A reported post or comment in full, with `children` saying why it is here, over a button for each of `actions`. */
export default function ReviewCard({ item: { targetType, targetId, author, content }, actions, children }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  if (!content)
    return (
      <Card>
        {author ? <Byline author={author} /> : <Text color="quiet">{t('review.deleted')}</Text>}
        {children}
      </Card>
    );

  const words = [content.text, ...content.placeNames].filter(Boolean).join('\n');
  const refusal = content.statusBy === 'staff' ? 'staffDecided' : author.id === user.id && 'ownContent';
  return (
    <Card role="article">
      <Byline author={author} content={content} note={t(`review.${targetType}`)}>
        {content.status === 'visible' ? (
          <IconButton
            icon={ChevronRight}
            color="quiet"
            label={t('review.seePost')}
            onPress={() => navigation.navigate('Post', { id: content.postId })}
          />
        ) : (
          <Badge tone={content.status === 'hidden' ? 'due' : 'bad'} label={t(`review.${content.status}`)} />
        )}
      </Byline>
      {Boolean(words) && <Text>{words}</Text>}
      {content.reportedTexts.map((text) => (
        <Banner key={text} title={t('review.whenReported')} message={text} />
      ))}
      <PhotoStrip ids={content.photoIds} />
      {children}
      {refusal && !isStaff(user) ? (
        <Text variant="small" color="quiet">
          {t(`errors.${refusal}`)}
        </Text>
      ) : (
        actions.length > 0 && (
          <Row align="stretch">
            {actions.map((action) => (
              <Button
                key={action}
                small
                grow
                kind={action === 'remove' ? 'danger' : 'plain'}
                label={t(`decide.${action}.action`)}
                onPress={() =>
                  navigation.navigate('Decision', { targetType, targetId, action, revision: content.revision })
                }
              />
            ))}
          </Row>
        )
      )}
    </Card>
  );
}
