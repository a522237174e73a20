import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListRow, RowGroup } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useFindText } from '../hooks/useFindText';
import { DAYS_A_PAGE } from '../hooks/useFoundDays';

export const FoundList = memo(function FoundList({ days, onOpen }) {
  const { t } = useTranslation('search');
  const formats = useFormats();
  const findText = useFindText();
  const [limit, setLimit] = useState(DAYS_A_PAGE);
  return (
    <>
      <RowGroup role="group" aria-label={t('found')}>
        {days.slice(0, limit).map(({ date, finds }) => (
          <ListRow
            key={date}
            title={formats.date(date, 'full')}
            subtitle={finds.map((find) => findText(find, date)).join('\n')}
            onPress={() => onOpen(date)}
          />
        ))}
      </RowGroup>
      {days.length > limit && (
        <ActionButton variant="secondary" label={t('earlier')} onPress={() => setLimit(limit + DAYS_A_PAGE)} />
      )}
    </>
  );
});
