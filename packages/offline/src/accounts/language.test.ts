import { expect, test } from 'vitest';
import { openTestSite } from '../testing';

const languageOn = (tablet) => tablet.device.session.store.getState().language;

test("a language chosen on the sign-in screen becomes the account's, and nobody else's", async () => {
  const { tablet, server, user } = await openTestSite();
  const colleague = server.addUser('inspector', { language: 'ar' });
  await tablet.device.session.signOut();
  await tablet.device.session.setLanguage('fr');
  await tablet.restart();
  await tablet.signIn(user);
  expect([languageOn(tablet), user.language]).toEqual(['fr', 'fr']);

  await tablet.device.session.setLanguage('en');
  await tablet.device.session.signOut();
  await tablet.signIn(colleague);
  expect([languageOn(tablet), colleague.language]).toEqual(['ar', 'ar']);
});
