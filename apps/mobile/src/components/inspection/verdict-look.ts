export const verdictLook = {
  ok: { tone: 'ok', icon: 'check-bold' },
  nok: { tone: 'nok', icon: 'close-thick' },
  na: { tone: 'neutral', icon: 'minus-thick' },
} as const;
