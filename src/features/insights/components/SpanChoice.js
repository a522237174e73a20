import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceGroup } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

/** Takes what `useSpan` gives. */
export function SpanChoice({ span, spans, onSpan, opened, tone }) {
  const { t } = useTranslation('insights');
  const { date } = useFormats();
  const labelOf = (value) =>
    value === 'opened' ? `${date(opened.from, 'dayMonth')} – ${date(opened.to)}` : t(`span.${value}`);
  const options = spans.map((value) => ({ value, label: labelOf(value) }));
  return (
    options.length > 0 && (
      <ChoiceGroup
        hideLabel
        chipStyle={styles.chip}
        even
        label={t('period')}
        tone={tone}
        options={options}
        value={span}
        onChange={onSpan}
      />
    )
  );
}

// At most three to a line, so that the reports share the second.
const styles = StyleSheet.create({ chip: { minWidth: '26%' } });
