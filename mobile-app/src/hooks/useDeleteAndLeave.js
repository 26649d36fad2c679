import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSave } from './useSave';

/** For a screen that deletes what it shows. While it `isLeaving`, it need not say that the record is gone. */
export default function useDeleteAndLeave() {
  const navigation = useNavigation();
  const save = useSave();
  const [isLeaving, setLeaving] = useState(false);

  async function deleteAndLeave(type, id, message) {
    setLeaving(true);
    if (await save([{ type, id, delete: true }], { message, undoable: true })) navigation.goBack();
    else setLeaving(false);
  }

  return { isLeaving, deleteAndLeave };
}
