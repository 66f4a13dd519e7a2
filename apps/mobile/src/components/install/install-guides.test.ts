import { installGuideFor } from './install-guides';

const WEBKIT = 'AppleWebKit/605.1.15 (KHTML, like Gecko)';
const BLINK = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0';
const MAC = 'Macintosh; Intel Mac OS X 10_15_7';

test.each([
  ['Safari on an iPad', `(${MAC}) ${WEBKIT} Version/18.0 Safari/605.1.15`, 5, 'addToHomeScreen', true],
  [
    'Chrome on an iPad',
    `(iPad; CPU OS 18_0 like Mac OS X) ${WEBKIT} CriOS/140.0`,
    5,
    'addToHomeScreen',
    true,
  ],
  ['Firefox on an iPhone', `(iPhone; CPU iPhone OS 18_0) ${WEBKIT} FxiOS/140.0`, 5, 'addToHomeScreen', true],
  ['Safari on a Mac', `(${MAC}) ${WEBKIT} Version/18.0 Safari/605.1.15`, 0, 'addToDock', true],
  ['Chrome on a Mac', `(${MAC}) ${BLINK} Safari/537.36`, 0, 'install', false],
  ['Firefox on a Mac', `(${MAC}; rv:140.0) Gecko/20100101 Firefox/140.0`, 0, 'allow', false],
  ['Chrome on Android', `(Linux; Android 10; K) ${BLINK} Mobile Safari/537.36`, 5, 'install', false],
  ['Firefox on Android', '(Android 15; Tablet; rv:140.0) Gecko/140.0 Firefox/140.0', 5, 'allow', false],
])('%s gets its own steps', (_, userAgent, maxTouchPoints, step, startsEmpty) => {
  const guide = installGuideFor({ userAgent: `Mozilla/5.0 ${userAgent}`, maxTouchPoints });
  expect(guide.steps).toContain(step);
  expect(!!guide.startsEmpty).toBe(startsEmpty);
});
