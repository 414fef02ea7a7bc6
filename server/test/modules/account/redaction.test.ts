import { expect, test } from 'vitest';
import { redactPersonalDetails } from '../../../src/modules/account/redaction.js';

const profile = {
  userId: '',
  createdAt: '',
  ctRegistered: true,
  email: 'sian.lee@example.com',
  name: 'Siân Lee',
  homeAddress: '4 Mill Lane, Eastby',
};

test.each([
  ['From SIÂN  LEE.', 'From [removed].'],
  ['Write to sian.lee@example.com', 'Write to [removed]'],
  ['Outside 4 mill lane eastby', 'Outside [removed]'],
  ['Ring 07400 123456 or +44 113 496 0123', 'Ring [removed] or [removed]'],
])('%j becomes %j', (text, expectedText) => {
  expect(redactPersonalDetails(text, profile)).toBe(expectedText);
});

test('a name inside another word is kept', () => {
  expect(redactPersonalDetails('Glass on Leeds Road', { ...profile, name: 'Lee' })).toBe('Glass on Leeds Road');
});
