import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, RowGroup } from '@/shared/components';

const AT_FIRST = 5;
const A_TAP = 30;

/** The first rows of a list, and a button for more. `children` makes an item's row. */
export function FirstRows({ list, children }) {
  const { t } = useTranslation('insights');
  const [count, setCount] = useState(AT_FIRST);
  const more = Math.min(A_TAP, list.length - count);
  return (
    <>
      <RowGroup>{list.slice(0, count).map(children)}</RowGroup>
      {more > 0 && (
        <ActionButton variant="link" label={t('showMore', { more })} onPress={() => setCount(count + A_TAP)} />
      )}
    </>
  );
}
