import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { api } from '@/shared/api';
import { showNotice } from '@/shared/notices';
import { noteCredentialOf } from '@/storage';
import { useSession } from './useSession';

/** The session's `waysIn`, `key` and `email`, with the calls that change them. */
export function useWaysIn() {
  const navigation = useNavigation();
  const { user, waysIn, key, email, amend } = useSession();

  /** Another device may have added a way in. */
  const refresh = useCallback(async () => amend({ waysIn: (await api.get('/account/ways-in')).data }), [amend]);

  /** Sends the change, keeps what it made `known` on this device, and leaves the screen with `message`. */
  async function change({ path, body, known, message }) {
    const { data } = await api.post(path, body);
    await amend({ ...known, waysIn: data });
    for (const credential of Object.values(known)) await noteCredentialOf(user.id, credential);
    if (navigation.isFocused()) navigation.goBack();
    showNotice({ message });
  }

  return { waysIn, key, email, refresh, change };
}
