import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CheckRow, Cluster, Tag } from '@/shared/components';
import { corners, space, themedStyles } from '@/shared/theme';

export function DishCard({ dish, menuLanguage, added, onAdd }) {
  const { t } = useTranslation('menus');
  const styles = useStyles();
  const { name, original, verdict, reason, waiterAsk, waiterAskOriginal } = dish;
  const known = verdict !== 'unknown';
  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.body}>
        <View>
          <Cluster spread>
            <AppText variant="heading" level={3}>
              {name}
            </AppText>
            <Tag tone={known ? verdict : 'unrated'} label={t(known ? `terms:rating.${verdict}` : 'unknown')} />
          </Cluster>
          {original !== name && (
            <AppText variant="small" tone="muted" lang={menuLanguage}>
              {original}
            </AppText>
          )}
        </View>
        <AppText variant="small">{reason}</AppText>
        <View style={styles.request}>
          <AppText variant="eyebrow" tone="muted">
            {t('askWaiter')}
          </AppText>
          {waiterAskOriginal !== waiterAsk && (
            <AppText variant="label" lang={menuLanguage} selectable>
              {waiterAskOriginal}
            </AppText>
          )}
          <AppText variant="small" tone={waiterAskOriginal === waiterAsk ? 'text' : 'muted'} selectable>
            {waiterAsk}
          </AppText>
        </View>
      </View>
      <CheckRow title={t('add')} checked={added} style={styles.tick} onChange={onAdd} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  card: { ...boxes.card, overflow: 'hidden' },
  body: { gap: 12, padding: space.md },
  request: { gap: 6, padding: 12, borderRadius: corners.md, backgroundColor: colors.raised },
  tick: { borderTopWidth: 1, borderColor: colors.hairline },
}));
