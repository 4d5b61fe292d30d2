import { useRef, useState } from 'react';
import { isEaten, type DayMeal } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';
import { isChosen, repeatsOf, type Swap } from '@miplan/domain/swapping';
import { mealsOn } from '@miplan/domain/tables';
import { afterPaint } from '@/device/afterPaint';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { choosing, eating, type Reversible } from '@/services/mealSwaps';
import { submit } from '@/services/submit';
import { clockStore } from '@/stores/clock';
import { recordsStore } from '@/stores/records';
import { showToast, type Toast } from '@/stores/toast';
import { savedOrTold } from './actions';

const t = i18n.getFixedT(null, 'alternatives');

export interface RepeatOffer {
  swap: Swap;
  repeats: Swap[];
  /** Swaps the picked meals too. One undo then takes back all of them and the first swap. */
  accept: (picked: Swap[]) => void;
}

export interface SwapActions {
  choose: (option: MealOption) => void;
  eat: (option: MealOption) => void;
}

export interface SwapFlow {
  /** The same object whatever happens to the meal, so that a choice need not redraw every option. */
  actions: SwapActions;
  /** Set while the patient is asked whether to correct the meal's log. */
  question: { swap: Swap; confirm: () => void; cancel: () => void } | null;
  offer: RepeatOffer | null;
}

async function undoAll(changes: Reversible[]) {
  if (await savedOrTold(submit(...changes.map(({ undo }) => undo)))) showToast({ text: t('told.undone') });
}

const withUndo = (text: string, changes: Reversible[]): Toast => ({
  text,
  action: { label: i18n.t('undo'), onPress: () => void undoAll(changes) },
});

const comingRepeats = (swap: Swap) =>
  isChosen(swap.meal, swap.option) ? [] : repeatsOf(recordsStore.getState().view, swap, clockStore.getState().today);

/** From a tap on an option to the end of the swap, when `onDone` is called. */
export function useSwapFlow(meal: DayMeal, onDone?: () => void): SwapFlow {
  const { date, id } = meal;
  const [asked, setAsked] = useState<MealOption | null>(null);
  const [offer, setOffer] = useState<RepeatOffer | null>(null);
  const isBusy = useRef(false);

  /** The page shows the change where it was made, and only then moves on to `next`. */
  async function save(changes: Reversible[], toast: Toast, next?: () => void) {
    if (isBusy.current) return;
    isBusy.current = true;
    const saved = await savedOrTold(submit(...changes.map(({ write }) => write)));
    if (saved) {
      haptics.success();
      showToast(toast);
    }
    afterPaint(() => {
      isBusy.current = false;
      if (saved) next?.();
    });
  }

  function swapTo(swap: Swap, how: typeof choosing, told: 'choose' | 'original' | 'ate' | 'corrected') {
    const first = how(swap);
    const { title } = swap.option;

    function accept(picked: Swap[]) {
      const more = picked.map(choosing);
      const text = t('told.repeated', { title, count: more.length + 1 });
      void save(more, withUndo(text, [first, ...more]), onDone);
    }

    function offerRepeats() {
      const repeats = comingRepeats(swap);
      setOffer(repeats.length > 0 ? { swap, repeats, accept } : null);
      if (repeats.length === 0) onDone?.();
    }

    setAsked(null);
    void save([first], withUndo(t(`told.${told}`, { title }), [first]), offerRepeats);
  }

  function begin(option: MealOption, how: typeof choosing, told: 'choose' | 'original' | 'ate') {
    const now = mealsOn(recordsStore.getState().view, date).find((each) => each.id === id);
    if (isEaten(now?.status)) setAsked(option);
    else if (now) swapTo({ meal: now, option }, how, told);
  }

  return {
    actions: {
      choose: (option) => begin(option, choosing, option.alternativeId ? 'choose' : 'original'),
      eat: (option) => begin(option, eating, 'ate'),
    },
    question: asked && {
      swap: { meal, option: asked },
      confirm: () => swapTo({ meal, option: asked }, eating, 'corrected'),
      cancel: () => setAsked(null),
    },
    // Undoing the swap takes its offer away.
    offer: offer && isChosen(meal, offer.swap.option) ? offer : null,
  };
}
