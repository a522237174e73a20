import { useTranslation } from 'react-i18next';
import { removeRow } from '#core/changes.js';
import { TABLES } from '#core/schema/tables.js';
import { symptomName } from '#core/translator.js';
import { ActionButton, AppText, Cluster, Panel } from '@/shared/components';
import { useFormats, useGo, useProblemText } from '@/shared/hooks';
import { useSave } from '@/storage';
import { editorRoute } from '../editorRoute';

const FROM_OLDER_SERVER = ['unknown_field', 'unknown_table'];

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
        {FROM_OLDER_SERVER.includes(problem.code) ? t('failed.olderServer') : problemText(problem)}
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
