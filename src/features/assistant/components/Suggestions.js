import Apple from 'lucide-react-native/icons/apple';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Repeat from 'lucide-react-native/icons/repeat';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/shared/components';

const PROMPTS = [
  { key: 'dinner', icon: Utensils, tone: 'meals' },
  { key: 'badDays', icon: CalendarSearch, tone: 'symptoms' },
  { key: 'instead', icon: Repeat, tone: 'sleep' },
  { key: 'fruit', icon: Apple, tone: 'safe' },
];
const SHOWN_IN_THREAD = 2;

/** In a thread, only a couple of prompts that it does not hold yet. */
export function Suggestions({ messages, onAsk }) {
  const { t } = useTranslation('assistant');
  const fresh = PROMPTS.map((prompt) => ({ ...prompt, title: t(`prompt.${prompt.key}`) }))
    .filter(({ title }) => !messages.some((message) => message.text === title))
    .slice(0, messages.length > 0 ? SHOWN_IN_THREAD : undefined);
  if (fresh.length === 0) return null;
  return (
    <Section title={t('tryAsking')}>
      <RowGroup>
        {fresh.map(({ key, ...row }) => (
          <ListRow key={key} {...row} trailing={null} onPress={() => onAsk(row.title)} />
        ))}
      </RowGroup>
    </Section>
  );
}
