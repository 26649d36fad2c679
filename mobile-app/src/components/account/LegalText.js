import { legalDocument } from '@pahiya/core/legal';
import { useTranslation } from 'react-i18next';
import { useServerSetup } from '../../hooks/useSignIn';
import Banner from '../Banner';
import Stack from '../Stack';
import Text from '../Text';

/** `name` is 'terms' or 'privacy'. The text takes focus, so that a keyboard can scroll it. */
export default function LegalText({ name }) {
  const { t } = useTranslation();
  const { summary, sections, updated } = legalDocument(name, t, useServerSetup());

  return (
    <Stack gap="lg" tabIndex={0}>
      <Banner tone="good" message={summary} />
      {sections.map(({ heading, paragraphs }) => (
        <Stack key={heading} gap="sm">
          <Text role="heading" aria-level={2} variant="name">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
      <Text variant="small" color="quiet">
        {updated}
      </Text>
    </Stack>
  );
}
