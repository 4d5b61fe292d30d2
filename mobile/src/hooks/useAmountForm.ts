import { useRef, useState } from 'react';

/** A form of one typed number. `save` gives null, or the sentence that says why not; the text then stays. */
export function useAmountForm(save: (typed: string) => Promise<string | null>) {
  const [value, setValue] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isSaving = useRef(false);

  function onChangeText(text: string) {
    setValue(text);
    setError(null);
  }

  async function send() {
    if (isSaving.current) return;
    isSaving.current = true;
    const refusal = await save(value);
    isSaving.current = false;
    setError(refusal);
    if (!refusal) setValue('');
  }

  return { field: { value, error, onChangeText, onSubmitEditing: send }, send };
}
