import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useInsertionEffect, useRef, useState } from 'react';
import type { TextInputProps, View } from 'react-native';

// Keyboard behaviour that HTML forms, radios and dialogs have, and react-native-web's components lack.

const GROUP = '[role=radiogroup], [role=menu], [role=tablist], [role=dialog]';
const CHOICE = '[role=radio], [role=checkbox], [role=switch], [role=tab], [role=menuitem]';
const ARROWS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1, ArrowRight: 1, ArrowLeft: -1 };

let usingKeys = false;

export const submitButton = { dataSet: { submits: true } };

export const enterSubmits: TextInputProps = {
  blurOnSubmit: false,
  onSubmitEditing({ target }) {
    if (!(target instanceof HTMLElement) || target.enterKeyHint === 'search') return;
    target.closest('[role=dialog], [data-screen]')?.querySelector<HTMLElement>('[data-submits]')?.click();
  },
};

/** Only moves the focus: choosing as it went would answer a control point, or fail a truck, in passing. */
function moveFocus(from: HTMLElement, step: number) {
  const choices = [...(from.closest(GROUP)?.querySelectorAll<HTMLElement>(CHOICE) ?? [])].filter(
    (choice) => choice.ariaDisabled !== 'true',
  );
  const next = choices.at((choices.indexOf(from) + step) % choices.length);
  next?.focus();
  return !!next;
}

function handleKey({ key, target, shiftKey, altKey, ctrlKey, metaKey }: KeyboardEvent) {
  if (!(target instanceof HTMLElement) || altKey || ctrlKey || metaKey) return false;
  if (key === 'ArrowDown' && target.enterKeyHint === 'search') return moveFocus(target, 1);
  if (!target.matches(CHOICE)) return false;
  if (key === ' ') {
    target.click();
    return true;
  }
  if (key === 'Tab') return target.role === 'menuitem' && moveFocus(target, shiftKey ? -1 : 1);
  const step = ARROWS[key];
  const mirrored = document.dir === 'rtl' && (key === 'ArrowLeft' || key === 'ArrowRight');
  return !!step && moveFocus(target, mirrored ? -step : step);
}

/** The space bar and the arrow keys, for every radio, checkbox, switch, tab and menu. The app calls it once. */
export function useKeyboardControls() {
  useEffect(() => {
    const listening = new AbortController();
    // Inputs stop their keys from bubbling.
    const options = { capture: true, signal: listening.signal };
    const onKey = (event: KeyboardEvent) => {
      usingKeys = true;
      if (handleKey(event)) event.preventDefault();
    };
    document.addEventListener('keydown', onKey, options);
    document.addEventListener('pointerdown', () => (usingKeys = false), options);
    return () => listening.abort();
  }, []);
}

/** What opened each dialog or menu, oldest first. One may have gone with the menu that held it. */
let openers: Element[] = [];

/** Gives the focus back when a dialog or menu closes. Noted while rendering, before a field in it takes the focus. */
export function useReturnFocus() {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    openers = [...openers, opener ?? document.body].filter((one) => one.isConnected && one !== document.body);
    return () => {
      const last = openers.findLast((one) => one.isConnected);
      // A menu leaves the page a moment after it closes.
      const lost = document.activeElement?.matches('body, [role=menuitem]');
      if (usingKeys && lost && last instanceof HTMLElement) last.focus();
    };
  }, [opener]);
}

let openModals = 0;

/** Makes a modal behave as on a device: the modal under it takes no input, and Back closes the modal, not the screen. */
export function useBrowserModal(onClose: () => void) {
  const navigation = useContext(NavigationContext);
  const close = useEffectEvent(onClose);
  const [covered] = useState(() => [...document.querySelectorAll('body > :has([aria-modal])')].at(-1));
  // Before a field in this modal takes the focus, which the one under it would take back.
  useInsertionEffect(() => {
    covered?.setAttribute('inert', '');
    return () => covered?.removeAttribute('inert');
  }, [covered]);
  useEffect(() => {
    const depth = ++openModals;
    // A screen that the modal itself leaves, after a save, must still go.
    const answersBack = () => window.event?.type === 'popstate' && depth >= openModals;
    const stopHolding = navigation?.addListener('beforeRemove', (event) => {
      if (!answersBack()) return;
      event.preventDefault();
      close();
    });
    // Leaving a tab does not remove it, so it needs its own listener.
    const stopLeaving = navigation?.addListener(
      'blur',
      () => navigation.getState().type === 'tab' && close(),
    );
    return () => {
      openModals--;
      stopHolding?.();
      stopLeaving?.();
    };
  }, [navigation]);
  useReturnFocus();
}

/** For the root of a screen. The focus starts at its title, and is where it was left when the screen comes back. */
export function useScreenFocus() {
  const navigation = useContext(NavigationContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const screen: unknown = ref.current;
    if (!(screen instanceof HTMLElement)) return;
    screen.dataset.screen = '';
    let left: EventTarget | null = null;
    const note = ({ target }: FocusEvent) => (left = target);
    const enter = () => {
      if (!usingKeys || screen.contains(document.activeElement)) return;
      const title = screen.querySelector('h1');
      title?.setAttribute('tabindex', '-1');
      (left instanceof HTMLElement && left.isConnected ? left : title)?.focus();
    };
    screen.addEventListener('focusin', note);
    if (navigation?.isFocused()) enter();
    const stop = navigation?.addListener('focus', enter);
    return () => {
      screen.removeEventListener('focusin', note);
      stop?.();
    };
  }, [navigation]);
  return ref;
}
