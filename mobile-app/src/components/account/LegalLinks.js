import { LEGAL_NAMES, legalTitle } from '@pahiya/core/legal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import LegalText from './LegalText';

/** Opens the terms and the privacy notice over the screen, so that it needs no navigator and no form is left. */
export default function LegalLinks() {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);

  return (
    <>
      <Row wrap gap="xxl" style={styles.links}>
        {LEGAL_NAMES.map((name) => (
          <Button key={name} kind="link" label={legalTitle(name, i18n.language)} onPress={() => setShown(name)} />
        ))}
      </Row>
      {shown && (
        <Sheet title={legalTitle(shown, i18n.language)} onClose={close}>
          <LegalText name={shown} />
          <Button kind="plain" label={t('done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', rowGap: 0 } });
