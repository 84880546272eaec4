import type { KeyboardEvent } from 'react';

const ARROW_OFFSETS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Gives a desktop checkbox or radio the keys that react-native-web omits: Space and the arrows. */
export function handleChoiceKey(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  if (event.key === ' ') {
    event.preventDefault();
    if (!event.repeat) control.click();
    return;
  }

  const offset = ARROW_OFFSETS[event.key];
  const group = control.closest('[role="radiogroup"]');
  if (offset === undefined || !group) return;
  event.preventDefault();
  const radios = [
    ...group.querySelectorAll<HTMLElement>('[role="radio"]:not([aria-disabled="true"])'),
  ];
  const nextRadio = radios.at((radios.indexOf(control) + offset) % radios.length);
  nextRadio?.focus();
  // In a sheet a choice can close it, so there the arrows only move the focus.
  if (!group.closest('[role="dialog"]')) nextRadio?.click();
}
