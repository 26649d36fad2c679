import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useSuggestedTitle } from '../../hooks/trips/useTowns';
import { useFormState } from '../../hooks/useEntryForm';

/** Offers a title from the towns on some trips' route, while the form's own is blank. */
export default function TitleSuggestion({ form, trips }) {
  const { t } = useTranslation('trips');
  const title = useSuggestedTitle(trips);
  const hasTitle = useFormState(form, ({ values }) => Boolean(values.title));
  if (!title || hasTitle) return null;
  return (
    <Row>
      <Chip
        icon={Signpost}
        label={title}
        aria-label={t('titles.use', { title })}
        onPress={() => form.api.setFieldValue('title', title)}
      />
    </Row>
  );
}
