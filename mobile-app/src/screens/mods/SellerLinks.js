import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { sellerHost } from '@pahiya/core/mods';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useOpenSeller from '../../hooks/mods/useOpenSeller';

export default function SellerLinks({ links }) {
  const { t } = useTranslation('mods');
  const open = useOpenSeller();
  return (
    <Stack gap="sm">
      <SectionTitle title={t('sellers.title')} />
      {links.length > 0 && (
        <RowCard>
          {links.map(({ seller, url }, index) => (
            <ListRow
              key={index}
              title={seller}
              subtitle={sellerHost(url)}
              trailing={
                <Button
                  small
                  kind="outline"
                  icon={ExternalLink}
                  label={t('sellers.buy')}
                  aria-label={t('sellers.buyFrom', { seller })}
                  onPress={() => open(url)}
                />
              }
            />
          ))}
        </RowCard>
      )}
      <Text variant={links.length ? 'small' : 'body'} color="quiet">
        {t(links.length ? 'sellers.note' : 'sellers.none')}
      </Text>
    </Stack>
  );
}
