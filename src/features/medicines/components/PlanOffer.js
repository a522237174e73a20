import Pill from 'lucide-react-native/icons/pill';
import { memo, useEffect, useState } from 'react';
import { localDate } from '#core/basics/dates.js';
import { isMedicine } from '#core/factors/catalogue.js';
import { plansOf } from '#core/medicines/plans.js';
import { ActionButton, Callout, Cluster } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { laterCode } from '@/shared/laterCode';
import { useStore } from '@/storage';
import { useMedicines } from '../hooks/useMedicines';

const SEEN = 'medicines.offersSeen';
// Working out the plans reads weeks of entries, which must not hold up the start.
const WAIT_MS = 2500;

async function unseenOffers(store, ids) {
  const seen = (await store.local.get(SEEN)) ?? [];
  if (ids.every((id) => seen.includes(id))) return null;
  const { readSuggestions } = await laterCode();
  const suggested = Object.keys(await readSuggestions(store, localDate()));
  return { seen, ids: suggested.filter((id) => !seen.includes(id)) };
}

/** Says once for each medicine that its doses suggest a plan. */
export const PlanOffer = memo(function PlanOffer() {
  const { t, journal, nameOf } = useMedicines();
  const store = useStore();
  const go = useGo();
  const [offers, setOffers] = useState(null);
  const unplanned = (journal?.factors ?? [])
    .filter(
      (factor) => isMedicine(factor) && !factor.archived && plansOf(journal.medicinePlans, factor.id).length === 0,
    )
    .map(({ id }) => id)
    .join(' ');

  useEffect(() => {
    if (!unplanned) return undefined;
    // The medicine's own page makes the same offer, so a failure here loses nothing.
    const look = () => unseenOffers(store, unplanned.split(' ')).then(setOffers, () => {});
    const timer = setTimeout(look, WAIT_MS);
    return () => clearTimeout(timer);
  }, [store, unplanned]);

  const ids = offers?.ids.filter((id) => unplanned.split(' ').includes(id)) ?? [];
  if (ids.length === 0) return null;

  function answer(wanted) {
    store.local.set(SEEN, [...offers.seen, ...ids]).catch(() => {});
    setOffers(null);
    if (wanted) go('Medicines');
  }

  return (
    <Callout
      tone="factors"
      icon={Pill}
      title={t('offer.title')}
      text={t('offer.text', { names: ids.map(nameOf).join(', ') })}
    >
      <Cluster>
        <ActionButton compact variant="secondary" label={t('offer.see')} onPress={() => answer(true)} />
        <ActionButton variant="quiet" label={t('offer.decline')} onPress={() => answer(false)} />
      </Cluster>
    </Callout>
  );
});
