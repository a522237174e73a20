import { useTranslation } from 'react-i18next';
import { removeRow } from '#core/sync/changes.js';
import { declarationOf } from '#core/schema/tables.js';
import { ActionButton, AppText, Cluster, Panel } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useSave } from '@/storage';

/**
 * @param {{failure: import('@/storage/unsentEntries').UnsentEntry, title: string, details?: string, route?: Array,
 *   reason?: string, onRetry: () => void}} props
 */
export function FailedEntry({ failure: { row, problem }, title, details, route, reason, onRetry }) {
  const { t } = useTranslation('syncStatus');
  const go = useGo();
  const save = useSave();

  const canDelete = row.payload && !declarationOf(problem.table).keyed;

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
