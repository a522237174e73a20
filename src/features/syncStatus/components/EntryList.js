import { ListRow, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useEntryWords } from '../useEntryWords';

/** Entries as the user knows them, each leading to its editor. @param {{entries: {row: object, remark?: string}[]}} props */
export function EntryList({ entries }) {
  const wordsFor = useEntryWords();
  const go = useGo();
  return (
    <RowGroup>
      {entries.map(({ row, remark }) => {
        const { title, details, route } = wordsFor(row);
        return (
          <ListRow
            key={`${row.table}/${row.rowId}`}
            title={title}
            subtitle={[details, remark].filter(Boolean).join('\n')}
            onPress={route && (() => go(...route))}
          />
        );
      })}
    </RowGroup>
  );
}
