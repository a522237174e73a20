import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOP_QUESTIONS, changesToReorder } from '#core/doctor/index.js';
import { ActionButton, AppText, Cluster, ListRow, RoundButton, RowGroup, Section, Tag } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useSave } from '@/storage';

function MoveButtons({ question, isFirst, isLast, agenda }) {
  const { t } = useTranslation('doctor');
  const save = useSave();
  const move = (step) => () => save(changesToReorder(question.id, step, agenda));
  const { text } = question;
  return (
    <Cluster style={styles.below}>
      <RoundButton icon={ArrowUpIcon} label={t('questions.moveUp', { text })} disabled={isFirst} onPress={move(-1)} />
      <RoundButton icon={ArrowDownIcon} label={t('questions.moveDown', { text })} disabled={isLast} onPress={move(1)} />
    </Cluster>
  );
}

function CarriedOver({ question, agenda, today }) {
  const { t } = useTranslation('doctor');
  const { date } = useFormats();
  const visit = agenda.appointments.find(({ id }) => id === question.appointmentId);
  if (!visit || visit.date > today) return null;
  return (
    <Cluster style={styles.below}>
      <Tag label={t('questions.carriedOver', { date: date(visit.date, 'dayMonth') })} />
    </Cluster>
  );
}

export function ChosenQuestions({ questions, agenda, today }) {
  const { t } = useTranslation('doctor');
  const go = useGo();
  const [wantsOrder, setWantsOrder] = useState(false);
  const ordering = wantsOrder && questions.length > 1;
  const orderButton = questions.length > 1 && (
    <ActionButton
      variant="link"
      label={ordering ? t('common:done') : t('questions.reorder')}
      onPress={() => setWantsOrder(!ordering)}
    />
  );

  return (
    <Section title={t('questions.title')} action={orderButton}>
      {questions.length > 0 && (
        <RowGroup role="group" aria-label={t('questions.title')}>
          {questions.map((question, index) => (
            <ListRow
              key={question.id}
              title={question.text}
              subtitle={ordering ? null : question.evidence}
              leading={
                <AppText variant="figure" tone={index < TOP_QUESTIONS ? 'primary' : 'muted'}>
                  {index + 1}
                </AppText>
              }
              onPress={ordering ? undefined : () => go('DoctorQuestion', { questionId: question.id })}
            >
              {ordering ? (
                <MoveButtons {...{ question, agenda }} isFirst={index === 0} isLast={index === questions.length - 1} />
              ) : (
                <CarriedOver {...{ question, agenda, today }} />
              )}
            </ListRow>
          ))}
        </RowGroup>
      )}
      {(questions.length === 0 || questions.length > TOP_QUESTIONS) && (
        <AppText variant="small" tone="muted">
          {t(questions.length === 0 ? 'questions.noneYet' : 'questions.topThree')}
        </AppText>
      )}
      <ActionButton
        compact
        variant="dashed"
        icon={Plus}
        label={t('questions.add')}
        onPress={() => go('DoctorQuestion')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ below: { marginTop: space.sm } });
