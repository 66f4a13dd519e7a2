import { useEffect } from 'react';
import { device } from '../../../stores';
import type { AnswerForm } from '../checklist/useAnswerForm';

/** Saves each change of the form to the draft at once, and loads answers that another step or browser tab has changed. */
export function useSaveAnswers(draftId: string, form: AnswerForm) {
  useEffect(() => {
    const { drafts } = device();
    let lastSeen = drafts.get(draftId)?.answers;
    // Saving what was just loaded could overwrite the other tab's next change.
    let loading = false;

    function save() {
      if (loading) return;
      lastSeen = form.all();
      drafts.update(draftId, { answers: lastSeen });
    }

    function load() {
      const stored = drafts.get(draftId)?.answers;
      if (!stored || stored === lastSeen) return;
      lastSeen = stored;
      if (JSON.stringify(stored) === JSON.stringify(form.all())) return;
      loading = true;
      form.replaceAll(stored);
      loading = false;
    }

    const unsubscribes = [form.subscribe(save), drafts.stored.store.subscribe(load)];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [draftId, form]);
}
