import { useTranslation } from 'react-i18next';
import { removeRow } from '#core/changes.js';
import { TABLES } from '#core/schema/tables.js';
import { symptomName } from '#core/translator.js';
import { ActionButton, AppText, Cluster, Panel } from '@/shared/components';
import { useFormats, useGo, useProblemText } from '@/shared/hooks';
import { useSave } from '@/storage';
import { editorRoute } from '../editorRoute';

// Refusals for which the entry itself is not at fault.
const SERVER_REASONS = { unknown_field: 'olderServer', unknown_table: 'olderServer', account_full: 'accountFull' };

function titleOf({ table, payload }, t) {
  if (payload && table === 'Meal') return t(`terms:mealType.${payload.type}`);
  if (payload && table === 'Symptom') return symptomName(payload, t);
  return t(`table.${table}`);
}

/** @param {{failure: import('@/storage/outbox').FailedEntry, onRetry: () => void}} props */
export function FailedEntry({ failure: { row, problem }, onRetry }) {
  const { t } = useTranslation('syncStatus');
  const formats = useFormats();
  const problemText = useProblemText();
  const go = useGo();
  const save = useSave();

  const title = titleOf(row, t);
  const { dayLogId, startDate, date = dayLogId ?? startDate, onset, time = onset } = row.payload ?? {};
  const details = row.payload ? [date && formats.date(date), time].filter(Boolean).join(' · ') : t('failed.deletion');
  const reason = SERVER_REASONS[problem.code];
  const route = editorRoute(row);
  const canDelete = row.payload && !TABLES[problem.table].keyed;

  const action = (name, variant, onPress) => (
    <ActionButton
      compact
      variant={variant}
      label={t(`failed.${name}`)}
      spoken={t('failed.spoken', { action: t(`failed.${name}`), entry: title })}
      onPress={onPress}
    />
  );

  return (
    <Panel title={title} summary={details}>
      <AppText variant="small" tone="danger">
        {reason ? t(`failed.${reason}`, { limit: problem.limit }) : problemText(problem)}
      </AppText>
      <Cluster>
        {route && action('edit', 'secondary', () => go(...route))}
        {action('retry', 'secondary', onRetry)}
        {canDelete &&
          action('delete', 'danger', () => save([removeRow(row.table, row.rowId)], { undoable: t('failed.deleted') }))}
      </Cluster>
    </Panel>
  );
}
