import { Eta } from 'eta';

export interface CaughtMessage {
  id: number;
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

const INBOX_TEMPLATE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Hereabouts development inbox</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; grid-template-columns: 360px 1fr; background: #FBF7EF; color: #231910; font: 15px/22px Jost, system-ui, sans-serif; }
  nav { padding: 24px 20px; background: #FFFFFF; border-right: 1px solid #E6DDCD; }
  h1 { margin: 0; font: 600 32px/40px 'Cormorant Garamond', Georgia, serif; }
  p { margin: 4px 0 16px; color: #6B5E52; }
  a { display: block; padding: 12px 14px; border-radius: 14px; color: inherit; text-decoration: none; overflow-wrap: anywhere; }
  a:hover, a[aria-current] { background: #F2EBDD; }
  small { display: block; color: #6B5E52; }
  iframe { width: 100%; height: 100%; min-height: 640px; border: 0; }
  @media (max-width: 760px) { body { display: flex; flex-direction: column-reverse; justify-content: flex-end; } }
</style>
</head>
<body>
<nav aria-label="Messages">
  <h1>Inbox</h1>
  <p><%= it.messages.length ? 'Every e-mail that the development server sends.' : 'No e-mail yet. Ask for a sign-in code in the app.' %></p>
  <% for (const message of it.messages) { %>
  <a href="/?id=<%= message.id %>" <%~ message === it.selectedMessage ? 'aria-current="true"' : '' %>>
    <strong><%= message.subject %></strong>
    <small><%= message.to %> · <%= it.formatTime(message.receivedAt) %></small>
  </a>
  <% } %>
</nav>
<main>
  <% if (it.selectedMessage) { %>
  <iframe sandbox title="<%= it.selectedMessage.subject %>" srcdoc="<%= it.selectedMessage.html %>"></iframe>
  <% } %>
</main>
<script>
  setInterval(async () => {
    const { messages } = await (await fetch('/messages')).json();
    if (messages.length !== <%= it.messages.length %>) location.replace('/');
  }, 2000);
</script>
</body>
</html>`;

const eta = new Eta();

function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString('en-GB', { timeZone: 'Europe/London' });
}

export function renderInboxPage(messages: CaughtMessage[], selectedMessage: CaughtMessage | undefined): string {
  return eta.renderString(INBOX_TEMPLATE, {
    messages: messages.toReversed(),
    selectedMessage,
    formatTime,
  });
}
