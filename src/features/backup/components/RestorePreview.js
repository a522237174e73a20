import { useTranslation } from 'react-i18next';
import { localDate } from '#core/basics/dates.js';
import { ActionButton, AppText, Callout, Progress } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { CountList } from './CountList';

const addedByTable = ({ tables }) =>
  Object.fromEntries(Object.entries(tables).flatMap(([table, { added }]) => (added > 0 ? [[table, added]] : [])));

/** @param {{restore: ReturnType<import('../hooks/useRestore').useRestore>}} props */
export function RestorePreview({ restore: { step, name, exportedAt, preview, fraction, failed, restoreNow, cancel } }) {
  const { t } = useTranslation('backup');
  const formats = useFormats();
  const hasNews = preview.added + preview.updated > 0;
  const outcome = (kind) =>
    preview[kind] > 0 && (
      <AppText variant={kind === 'added' ? 'label' : 'small'}>{t(`preview.${kind}`, { count: preview[kind] })}</AppText>
    );

  return (
    <>
      <AppText variant="small" tone="muted">
        {t('preview.file', { name, date: formats.date(localDate(new Date(exportedAt))) })}
      </AppText>
      {!hasNews && <AppText variant="label">{t('preview.nothing')}</AppText>}
      {outcome('added')}
      {preview.added > 0 && <CountList label={t('preview.list')} counts={addedByTable(preview)} />}
      {outcome('updated')}
      {outcome('unchanged')}
      {outcome('outdated')}
      {outcome('deleted')}
      {hasNews && outcome('remindersRemoved')}
      <AppText variant="small" tone="muted">
        {t('preview.neverRestored')}
      </AppText>
      {failed && <Callout tone="danger" text={t('restore.failed')} />}
      {step === 'restoring' ? (
        <Progress label={t('restore.working')} fraction={fraction} />
      ) : (
        <>
          {hasNews && <ActionButton label={t('restore.confirm')} onPress={restoreNow} />}
          <ActionButton variant="secondary" label={t(hasNews ? 'common:cancel' : 'common:close')} onPress={cancel} />
        </>
      )}
    </>
  );
}
