import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

const SIDES = [
  { name: 'seen', icon: Eye, tone: 'link', lines: ['vehicle', 'entries', 'tolls', 'trips'] },
  { name: 'private', icon: Lock, tone: 'good', lines: ['routes', 'photos', 'money', 'rest'] },
];

/** What everyone will and will not see, in the same words for the owner and for whoever joins. */
export default function SharingTerms() {
  const { t } = useTranslation('sharing');
  // With nothing else to focus, a keyboard could not scroll to the end of these.
  return SIDES.map(({ name, icon, tone, lines }) => (
    <Card key={name} tabIndex={0}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="name" grow>
          {t(`terms.${name}.title`)}
        </Text>
      </Row>
      <Stack gap="xs">
        {lines.map((line) => (
          <Row key={line} align="flex-start">
            <Text aria-hidden color="quiet">
              ·
            </Text>
            <Text grow>{t(`terms.${name}.${line}`)}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  ));
}
