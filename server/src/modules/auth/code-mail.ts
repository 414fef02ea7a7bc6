import { DOMAIN_RULES } from '../../domain-rules.js';
import type { MailContent } from '../mail/mailer.js';
import { renderMail } from '../mail/render-mail.js';
import type { CodePurpose } from './tables.js';

const WORDING: Record<CodePurpose, { codeName: string; title: string; instruction: string }> = {
  'sign-in': {
    codeName: 'sign-in code',
    title: 'Your sign-in code',
    instruction: 'Enter this code in the Hereabouts app to sign in.',
  },
  'officer-sign-in': {
    codeName: 'back office code',
    title: 'Your back office code',
    instruction: 'Enter this code to sign in to the Hereabouts back office.',
  },
  'account-deletion': {
    codeName: 'account deletion code',
    title: 'Delete your account',
    instruction: 'Enter this code to delete your Hereabouts account. This can’t be undone.',
  },
};

export function renderCodeMail(purpose: CodePurpose, code: string): MailContent {
  const { codeName, title, instruction } = WORDING[purpose];
  return renderMail({
    subject: `${code} is your Hereabouts ${codeName}`,
    title,
    introduction: `${instruction} It works once, for the next ${DOMAIN_RULES.signIn.codeLifetimeMinutes} minutes.`,
    code,
    closing:
      'If you didn’t ask for this code, you can ignore this e-mail. Nobody from the council will ever ask you for it.',
  });
}
