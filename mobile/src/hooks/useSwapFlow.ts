import { useRef, useState } from 'react';
import { isEaten, type DayMeal } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';
import { isChosen, repeatsOf, type Swap } from '@miplan/domain/swapping';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { choosing, eating, type Reversible } from '@/services/mealSwaps';
import { submit } from '@/services/submit';
import { clockStore } from '@/stores/clock';
import { recordsStore } from '@/stores/records';
import { showToast } from '@/stores/toast';
import { savedOrTold } from './actions';

const t = i18n.getFixedT(null, 'alternatives');

export interface RepeatOffer {
  swap: Swap;
  repeats: Swap[];
  /** Swaps the picked meals too. One undo then takes back all of them and the first swap. */
  accept: (picked: Swap[]) => void;
}

export interface SwapFlow {
  choose: (option: MealOption) => void;
  eat: (option: MealOption) => void;
  /** Set while the patient is asked whether to correct the meal's log. */
  question: { swap: Swap; confirm: () => void; cancel: () => void } | null;
  offer: RepeatOffer | null;
}

async function undoAll(changes: Reversible[]) {
  if (await savedOrTold(submit(...changes.map(({ undo }) => undo)))) showToast({ text: t('told.undone') });
}

function tellWithUndo(text: string, changes: Reversible[]) {
  haptics.success();
  showToast({ text, action: { label: i18n.t('undo'), onPress: () => void undoAll(changes) } });
}

const comingRepeats = (swap: Swap) =>
  isChosen(swap.meal, swap.option) ? [] : repeatsOf(recordsStore.getState().view, swap, clockStore.getState().today);

/** From a tap on an option to the end of the swap, when `onDone` is called. */
export function useSwapFlow(meal: DayMeal, onDone?: () => void): SwapFlow {
  const [asked, setAsked] = useState<MealOption | null>(null);
  const [offer, setOffer] = useState<RepeatOffer | null>(null);
  const isSaving = useRef(false);

  async function save(changes: Reversible[]): Promise<boolean> {
    if (isSaving.current) return false;
    isSaving.current = true;
    const saved = await savedOrTold(submit(...changes.map(({ write }) => write)));
    isSaving.current = false;
    return saved;
  }

  async function swapTo(option: MealOption, how: typeof choosing, told: 'choose' | 'original' | 'ate' | 'corrected') {
    const swap = { meal, option };
    const first = how(swap);
    const { title } = option;
    setAsked(null);
    if (!(await save([first]))) return;
    tellWithUndo(t(`told.${told}`, { title }), [first]);

    async function accept(picked: Swap[]) {
      const more = picked.map(choosing);
      if (!(await save(more))) return;
      tellWithUndo(t('told.repeated', { title, count: more.length + 1 }), [first, ...more]);
      onDone?.();
    }

    const repeats = comingRepeats(swap);
    setOffer(repeats.length > 0 ? { swap, repeats, accept } : null);
    if (repeats.length === 0) onDone?.();
  }

  const isLogged = isEaten(meal.status);
  return {
    choose: (option) =>
      isLogged ? setAsked(option) : void swapTo(option, choosing, option.alternativeId ? 'choose' : 'original'),
    eat: (option) => (isLogged ? setAsked(option) : void swapTo(option, eating, 'ate')),
    question: asked && {
      swap: { meal, option: asked },
      confirm: () => void swapTo(asked, eating, 'corrected'),
      cancel: () => setAsked(null),
    },
    // Undoing the swap takes its offer away.
    offer: offer && isChosen(meal, offer.swap.option) ? offer : null,
  };
}
