import { useTranslation } from 'react-i18next';
import { removeRow } from '#core/sync/changes.js';
import { TABLES } from '#core/schema/tables.js';
import { ActionButton, AppText, Cluster, Panel } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useSave } from '@/storage';

/** @param {{failure: import('@/storage/outbox').FailedEntry, title: string, details: string, reason?: string, onRetry: () => void}} props */
export function FailedEntry({ failure: { row, problem }, title, details, reason, onRetry }) {
  const { t } = useTranslation('syncStatus');
  const go = useGo();
  const save = useSave();

  const route = row.payload && TABLES[row.table].editor?.({ id: row.rowId, ...row.payload });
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
      {reason && (
        <AppText variant="small" tone="danger">
          {reason}
        </AppText>
      )}
      <Cluster>
        {route && action('edit', 'secondary', () => go(...route))}
        {action('retry', 'secondary', onRetry)}
        {canDelete &&
          action('delete', 'danger', () => save([removeRow(row.table, row.rowId)], { undoable: t('failed.deleted') }))}
      </Cluster>
    </Panel>
  );
}
