import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';
import { useMod } from '../../hooks/mods/useMods';
import { failureMessage } from '../../i18n/messages';
import ModRow from './ModRow';

export default function LinkedMod({ id, onUnlink }) {
  const { t } = useTranslation('mods');
  const { data: mod, error } = useMod(id);
  return (
    <RowCard>
      <Row gap="none">
        <Stack grow>
          {mod ? (
            <ModRow mod={mod} />
          ) : (
            <ListRow
              icon={Sparkles}
              title={t('field.linked')}
              subtitle={error ? failureMessage(t, error) : t('loading')}
            />
          )}
        </Stack>
        <IconButton icon={X} label={t('field.unlink')} onPress={onUnlink} />
      </Row>
    </RowCard>
  );
}
