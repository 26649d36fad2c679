import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from './Button';
import { dialogQueue } from './dialogs';
import Icon from './Icon';
import ListRow from './ListRow';
import RowCard from './RowCard';
import Sheet from './Sheet';
import Text from './Text';

const dismissAll = () => dialogQueue.getState().dialogs.forEach(({ answer }) => answer());

export default function DialogHost() {
  const { t } = useTranslation();
  const dialog = useStore(dialogQueue, ({ dialogs }) => dialogs[0]);
  useEffect(() => dismissAll, []);
  if (!dialog) return null;
  const { title, message, content, options, action, cancel, danger, answer } = dialog;

  return (
    <Sheet title={title} onClose={() => answer()}>
      {Boolean(message) && <Text color="quiet">{message}</Text>}
      {content}
      {options && (
        <RowCard>
          {options.map((option, index) => (
            <ListRow
              key={index}
              icon={option.icon}
              tone={option.danger ? 'bad' : 'link'}
              title={option.label}
              subtitle={option.subtitle}
              trailing={option.value === dialog.value ? <Icon icon={Check} color="good" /> : null}
              onPress={() => answer(option.value)}
            />
          ))}
        </RowCard>
      )}
      {Boolean(action) && <Button kind={danger ? 'danger' : 'primary'} label={action} onPress={() => answer(true)} />}
      <Button kind="plain" label={cancel ?? t(content ? 'done' : 'cancel')} onPress={() => answer()} />
    </Sheet>
  );
}
