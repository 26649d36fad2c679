import { LEGAL_NAMES } from '@pahiya/core/legal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import LegalText from './LegalText';

/** Opens the terms and the privacy notice over the screen, so that it needs no navigator and no form is left. */
export default function LegalLinks() {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState(null);
  const close = () => setOpenName(null);

  return (
    <>
      <Row wrap gap="xxl" style={styles.links}>
        {LEGAL_NAMES.map((name) => (
          <Button key={name} kind="link" label={t(`legal:${name}.title`)} onPress={() => setOpenName(name)} />
        ))}
      </Row>
      {openName && (
        <Sheet title={t(`legal:${openName}.title`)} onClose={close}>
          <LegalText name={openName} />
          <Button kind="plain" label={t('done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', rowGap: 0 } });
