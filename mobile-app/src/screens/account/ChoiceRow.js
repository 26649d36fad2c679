import ListRow from '../../components/ListRow';
import { choose } from '../../components/dialogs';
import useSetting from '../../hooks/account/useSetting';

/** Shows one of this device's preferences and offers its choices. `labels` names each value. */
export default function ChoiceRow({ name, icon, title, message, labels }) {
  const [value, setValue] = useSetting(name);

  async function offer() {
    const options = Object.entries(labels).map(([one, label]) => ({ value: one, label }));
    const chosen = await choose({ title, message, options, value });
    if (chosen) await setValue(chosen);
  }

  return <ListRow icon={icon} title={title} subtitle={labels[value]} onPress={offer} />;
}
