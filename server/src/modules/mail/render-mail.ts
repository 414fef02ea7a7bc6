import { Eta } from 'eta';
import type { MailContent } from './mailer.js';

export interface MailDraft {
  subject: string;
  title: string;
  introduction: string;
  /** A one-time code, shown large. */
  code?: string;
  details?: { label: string; value: string }[];
  closing: string;
}

const SERIF = "'Cormorant Garamond',Georgia,serif";
const SANS_SERIF = 'Jost,Helvetica,Arial,sans-serif';
const MONOSPACE = "'JetBrains Mono',Menlo,Consolas,monospace";

// Tables and inline styles, because mail clients drop style sheets and most CSS layout.
const HTML_TEMPLATE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title><%= it.subject %></title>
</head>
<body style="margin:0;background:#FBF7EF;color:#231910;font:16px/24px ${SANS_SERIF}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 20px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
<tr><td style="padding:0 4px 16px;color:#A64B28;font:500 12px/18px ${MONOSPACE};letter-spacing:2px">HEREABOUTS</td></tr>
<tr><td style="padding:28px;background:#FFFFFF;border:1px solid #E6DDCD;border-radius:22px;font:16px/24px ${SANS_SERIF}">
<h1 style="margin:0 0 12px;font:600 28px/32px ${SERIF}"><%= it.title %></h1>
<p style="margin:0 0 20px"><%= it.introduction %></p>
<% if (it.code) { %>
<p style="margin:0 0 20px;padding:20px 0 20px 8px;background:#F2EBDD;border-radius:16px;text-align:center;font:500 32px/40px ${MONOSPACE};letter-spacing:8px"><%= it.code %></p>
<% } %>
<% if (it.details) { %>
<table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px;border-bottom:1px solid #E6DDCD">
<% for (const detail of it.details) { %>
<tr>
<th scope="row" align="left" valign="top" width="96" style="padding:10px 12px 10px 0;border-top:1px solid #E6DDCD;color:#6B5E52;font:14px/24px ${SANS_SERIF}"><%= detail.label %></th>
<td style="padding:10px 0;border-top:1px solid #E6DDCD;font:16px/24px ${SANS_SERIF};white-space:pre-line;word-break:break-word"><%= detail.value %></td>
</tr>
<% } %>
</table>
<% } %>
<p style="margin:0;color:#6B5E52;font-size:14px;line-height:20px"><%= it.closing %></p>
</td></tr>
<tr><td style="padding:16px 4px 0;color:#6B5E52;font:13px/18px ${SANS_SERIF}">Sent by Hereabouts, your council’s travel app.</td></tr>
</table>
</td></tr></table>
</body>
</html>`;

const eta = new Eta();
const htmlTemplate = eta.compile(HTML_TEMPLATE);

/** Renders the text and HTML alternatives from one draft. Every value is escaped in the HTML. */
export function renderMail(draft: MailDraft): MailContent {
  const detailLines = draft.details?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const paragraphs = [draft.title, draft.introduction, draft.code, detailLines, draft.closing];
  return {
    subject: draft.subject,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
    html: eta.render(htmlTemplate, draft),
  };
}
