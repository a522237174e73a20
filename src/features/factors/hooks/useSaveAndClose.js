import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useSave } from '@/storage';

/** Like `save`, but a success closes the sheet, once, however often Save is tapped meanwhile. */
export function useSaveAndClose() {
  const navigation = useNavigation();
  const save = useSave();
  const closing = useRef(false);
  return async (changes, options) => {
    if (closing.current) return false;
    closing.current = true;
    closing.current = await save(changes, options);
    if (closing.current) navigation.goBack();
    return closing.current;
  };
}
