import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { slotsBeforeMeals, slotsWithEdit, slotsWithOneMore } from '#core/medicines/planning.js';
import { MOST_SLOTS } from '#core/schema/factors.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { askToRemind, useReminderPermission } from '@/features/reminders';
import { Callout, ChoiceChip, Cluster, Field, Panel, RoundButton, SwitchRow, TimeField } from '@/shared/components';

function SlotPanel({ title, slot, onChange, onRemove, onUseForAll }) {
  const { t } = useTranslation('medicines');
  function toggleReminder() {
    if (!slot.remind) askToRemind();
    onChange({ remind: !slot.remind });
  }
  const actions = (
    <Cluster>
      <ChoiceChip
        icon={Bell}
        tone="factors"
        label={t('editor.remind')}
        selected={Boolean(slot.remind)}
        onPress={toggleReminder}
      />
      <RoundButton
        plain
        icon={Trash}
        tone="muted"
        label={t('common:removeNamed', { name: title })}
        onPress={onRemove}
      />
    </Cluster>
  );
  return (
    <Panel title={title} trailing={actions}>
      <Cluster>
        <TimeField
          label={t(slot.meal ? 'editor.usualTime' : 'time')}
          style={styles.half}
          value={slot.time}
          onChange={(time) => onChange({ time })}
        />
        <AmountField style={styles.half} value={slot.amount} onChangeText={(amount) => onChange({ amount })} />
      </Cluster>
      {onUseForAll && (
        <ChoiceChip dashed label={t('factors:dose.forAll', { amount: slot.amount })} onPress={onUseForAll} />
      )}
    </Panel>
  );
}

export function AmountField(field) {
  const { t } = useTranslation('medicines');
  return <Field label={t('amount')} maxLength={MAX_NAME_LENGTH} autoCapitalize="none" {...field} />;
}

function ReminderChoices({ form, onChange }) {
  const { t } = useTranslation('medicines');
  const permission = useReminderPermission();
  return (
    <>
      <SwitchRow
        flush
        title={t('editor.named')}
        subtitle={t('editor.namedHint')}
        value={form.namedInReminders}
        onChange={(namedInReminders) => onChange({ namedInReminders })}
      />
      {permission === 'unavailable' && <Callout text={t('account:remindersOnWeb')} />}
      {permission === 'denied' && (
        <Callout tone="warning" title={t('settings:reminders.blocked')} text={t('settings:reminders.blockedText')} />
      )}
    </>
  );
}

/** The doses of one day in a plan. */
export function SlotFields({ form, onChange }) {
  const { t } = useTranslation('medicines');
  const { slots } = form;
  const [retyped, setRetyped] = useState(null);
  const additions = [
    { label: t('editor.addTime'), slots: slotsWithOneMore(form) },
    { label: t('editor.addMeals'), slots: slotsBeforeMeals(form) },
  ].filter((addition) => addition.slots && addition.slots.length <= MOST_SLOTS);

  function edit(index, fields) {
    if ('amount' in fields) setRetyped(index);
    onChange({ slots: slotsWithEdit(slots, index, fields) });
  }

  // Offered and never assumed, since a doctor may raise one dose of the day or all of them.
  const amount = slots[retyped]?.amount;
  const differs = Boolean(amount?.trim()) && slots.some((slot) => slot.amount !== amount);
  const giveToAll = () => onChange({ slots: slots.map((slot) => ({ ...slot, amount })) });

  return (
    <>
      {slots.map((slot, index) => (
        <SlotPanel
          key={index}
          title={slot.meal ? t(`before.${slot.meal}`) : t('factors:dose.numbered', { number: index + 1 })}
          slot={slot}
          onChange={(fields) => edit(index, fields)}
          onUseForAll={differs && index === retyped && giveToAll}
          onRemove={() => onChange({ slots: slots.filter((other) => other !== slot) })}
        />
      ))}
      <Cluster>
        {additions.map(({ label, slots: next }) => (
          <ChoiceChip key={label} dashed icon={Plus} label={label} onPress={() => onChange({ slots: next })} />
        ))}
      </Cluster>
      {slots.some(({ remind }) => remind) && <ReminderChoices form={form} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
