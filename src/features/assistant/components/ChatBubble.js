import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Tag, UrgentCare } from '@/shared/components';
import { corners, space, themedStyles, tintOf } from '@/shared/theme';
import { useLocal } from '@/storage';
import { revisionKey } from '@/storage/queries/assistant';
import { JournalFigures, Paragraphs } from './JournalFigures';

export function QuestionBubble({ text }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('yourQuestion')} style={styles.question}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

export function AnswerBubble({ id, text, emergency, isAI }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const revised = useLocal(revisionKey(id));
  // The alarm at the top already says the first paragraph of an urgent reply.
  const paragraphs = (revised ?? text).split('\n\n').slice(emergency ? 1 : 0);
  return (
    <View role="group" aria-label={t('answer')} style={styles.answer}>
      {emergency ? <UrgentCare /> : null}
      <Paragraphs texts={paragraphs} />
      <JournalFigures replyId={id} />
      <Tag icon={Info} label={t(isAI && !revised ? 'guidanceAI' : 'guidance')} style={styles.label} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corners.lg,
    borderBottomRightRadius: space.xs,
    borderWidth: 1,
    borderColor: `${colors.primary}40`,
    backgroundColor: tintOf(colors.primary),
  },
  answer: { ...boxes.card, gap: 12, padding: space.md, borderBottomLeftRadius: space.xs },
  label: { alignSelf: 'flex-start' },
}));
