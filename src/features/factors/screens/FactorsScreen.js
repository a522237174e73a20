import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { archivedFactors, changesToMove, trackedFactors } from '#core/factors/index.js';
import { UnsavedEdits } from '@/features/drafts';
import {
  ActionButton,
  AppText,
  Cluster,
  EmptyNote,
  ListRow,
  Page,
  RoundButton,
  RowGroup,
  Section,
  Spinner,
} from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useRecords, useSave } from '@/storage';
import { useFactorText } from '../hooks/useFactorText';
import { iconOf } from '../icons';

export function FactorsScreen() {
  const { t, name, kind } = useFactorText();
  const go = useGo();
  const save = useSave();
  const factors = useRecords('Factor');
  const plans = useRecords('MedicinePlan');
  const [ordering, setOrdering] = useState(false);
  const tracked = trackedFactors(factors ?? []);
  const archived = archivedFactors(factors ?? []);

  const linkRow = (factor) => (
    <ListRow
      key={factor.id}
      icon={iconOf(factor)}
      tone={factor.archived ? 'muted' : 'factors'}
      title={name(factor)}
      subtitle={kind(factor, plans)}
      onPress={() => go('FactorDetail', { factorId: factor.id })}
    />
  );

  const orderingRow = (factor, index) => {
    const mover = (step, icon, key) => (
      <RoundButton
        icon={icon}
        label={t(key, { name: name(factor) })}
        disabled={!tracked[index + step]}
        onPress={() => save(changesToMove(factor, step, factors))}
      />
    );
    return (
      <Cluster key={factor.id} style={styles.ordering}>
        <AppText variant="label" style={styles.name}>
          {name(factor)}
        </AppText>
        <Cluster>
          {mover(-1, ArrowUp, 'manage.moveUp')}
          {mover(1, ArrowDown, 'manage.moveDown')}
        </Cluster>
      </Cluster>
    );
  };

  const orderToggle = tracked.length > 1 && (
    <ActionButton
      variant="link"
      label={t(ordering ? 'common:done' : 'manage.reorder')}
      onPress={() => setOrdering(!ordering)}
    />
  );

  return (
    <Page
      back
      title={t('title')}
      subtitle={t('manage.intro')}
      action={orderToggle}
      footer={<ActionButton icon={Plus} label={t('addFactor')} onPress={() => go('NewFactor')} />}
    >
      <UnsavedEdits of="Factor" />
      {!factors && <Spinner />}
      {factors && tracked.length === 0 && (
        <EmptyNote icon={Tags} title={t('manage.empty')} text={t('card.invitation')} />
      )}
      {tracked.length > 0 && <RowGroup>{tracked.map(ordering ? orderingRow : linkRow)}</RowGroup>}
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          tone="factors"
          title={t('medicines:list.title')}
          subtitle={t('medicines:list.intro')}
          onPress={() => go('Medicines')}
        />
      </RowGroup>
      {archived.length > 0 && (
        <Section title={t('manage.archived')}>
          <RowGroup>{archived.map(linkRow)}</RowGroup>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  ordering: { justifyContent: 'flex-end', paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
