import { useTranslation } from 'react-i18next';
import { MOD_CATEGORIES } from '@pahiya/core/mods';
import Card from '../../components/Card';
import HeroCard from '../../components/HeroCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { CATEGORY_ICONS } from './categoryIcons';
import LogOwnPartButton from './LogOwnPartButton';

export default function EmptyCatalogue({ vehicle }) {
  const { t } = useTranslation('mods');
  return (
    <>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="heading">{t('empty.title')}</Text>
          <Text color="quiet">{t('empty.message')}</Text>
        </Stack>
        <LogOwnPartButton vehicle={vehicle} />
      </HeroCard>
      <Stack gap="none">
        <SectionTitle title={t('empty.cautions')} />
        <Text color="quiet">{t('law')}</Text>
      </Stack>
      {MOD_CATEGORIES.map((category) => (
        <Card key={category}>
          <Row gap="md" align="flex-start">
            <IconTile icon={CATEGORY_ICONS[category]} />
            <Stack gap="none" grow>
              <Text variant="strong">{t(`categories.${category}`)}</Text>
              <Text color="quiet">{t(`cautions.${category}`)}</Text>
            </Stack>
          </Row>
        </Card>
      ))}
    </>
  );
}
