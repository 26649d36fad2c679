import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useChangeActions from '../../hooks/sync/useChangeActions';
import { makeStyles, radius, space } from '../../theme';

const MOST_LINES = 5;

function Side({ title, lines, count = lines.length, action, danger, onPress, children }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <Stack gap="sm" role="group" aria-label={title} style={styles.side}>
      <Stack gap="none">
        <Text variant="tag" color="quiet">
          {title}
        </Text>
        {lines.slice(0, MOST_LINES).map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
        {count > MOST_LINES && <Text color="quiet">{t('lines.more', { number: count - MOST_LINES })}</Text>}
      </Stack>
      {action && <Button small kind={danger ? 'danger' : 'outline'} label={action} onPress={onPress} />}
      {children}
    </Stack>
  );
}

/** What this phone did beside what another did, each with the one tap that settles it that way. */
export default function ConflictSides({ change, question, theirs, mine }) {
  const { t } = useTranslation('sync');
  const { chooseMine, chooseTheirs, move } = useChangeActions(change);
  return (
    <>
      <Text>{question}</Text>
      <Side title={t('sides.theirs')} {...theirs} onPress={chooseTheirs} />
      <Side title={t('sides.mine')} {...mine} onPress={chooseMine}>
        {move && <Button small kind="outline" label={t('move')} onPress={move} />}
      </Side>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  side: { padding: space.md, borderRadius: radius.sm, backgroundColor: colors.page },
}));
