import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { itemName } from '#core/foods/names.js';
import { AppText, Glyph } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { space, textWidth } from '@/shared/theme';

// On Today `rate` arrives after the first drawing, so what these add for a warning takes no room of its own.

const amountText = ({ amount }) => (amount ? ` (${amount})` : '');

export const foodList = (items, locale) => items.map((item) => itemName(item, locale) + amountText(item)).join(', ');

/** The foods with their amounts, and those to avoid underlined. */
export function FoodLine({ items, rate, children, ...text }) {
  const { locale } = useFormats();
  return (
    <AppText variant="small" tone="muted" {...text}>
      {items.map((item, at) => (
        <Fragment key={at}>
          {at > 0 && ', '}
          {rate?.(item).warns ? (
            <AppText variant="small" tone="avoid" style={styles.underlined}>
              {itemName(item, locale)}
            </AppText>
          ) : (
            itemName(item, locale)
          )}
          {amountText(item)}
        </Fragment>
      ))}
      {children}
    </AppText>
  );
}

/** "2 to avoid", in the room that is left in its row. Where that is too little, only the sign shows. */
export function AvoidMark({ items, rate }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const names = items.filter((item) => rate?.(item).warns).map((item) => itemName(item, locale));
  return (
    <View style={styles.room}>
      {names.length > 0 && (
        <View accessible role="img" aria-label={t('toAvoidNamed', { foods: names.join(', ') })} style={styles.mark}>
          <View style={styles.sign}>
            <Glyph icon={TriangleAlert} tone="avoid" size={14} />
          </View>
          <AppText variant="caption" tone="avoid">
            {t('toAvoid', { count: names.length })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  room: { flexGrow: 1, flexBasis: 14, height: textWidth(20), overflow: 'hidden' },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  sign: { height: textWidth(20), justifyContent: 'center' },
});
