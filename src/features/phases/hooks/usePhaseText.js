import { useTranslation } from 'react-i18next';
import { phaseName } from '#core/phases/names.js';
import { dayOfPhase, isRunning } from '#core/phases/phases.js';
import { useFormats } from '@/shared/hooks';

export function usePhaseText() {
  const { t } = useTranslation('phases');
  const { date, locale } = useFormats();

  function progress(phase, on) {
    const day = dayOfPhase(phase, on);
    const days = phase.to ? dayOfPhase(phase, phase.to) : phase.plannedDays;
    return t(day <= days ? 'dayOf' : 'day', { day, days });
  }

  function dates(phase, today) {
    const { from, to } = phase;
    const when = to ? `${date(from)} – ${date(to)}` : t(from > today ? 'from' : 'since', { date: date(from) });
    return isRunning(phase, today) ? `${when} · ${progress(phase, today)}` : when;
  }

  return { t, name: (phase) => phaseName(phase, locale), progress, dates };
}
